import type { Catalogue } from '../catalogue';
import type { alerts as english } from '../en/alerts';

export const alerts: Catalogue<typeof english> = {
  title: 'Alarme',
  subtitle: 'Eine Mitteilung pro guter Chance',
  add: 'Alarm hinzufügen',
  list: 'Deine Alarme',
  edit: '{{name}} bearbeiten',
  saved: '„{{name}}“ gespeichert.',
  deleted: '„{{name}}“ gelöscht.',
  spotCount_one: '{{count}} Spot',
  spotCount_other: '{{count}} Spots',
  minimum: 'ab {{percent}}',
  within: 'im Umkreis von {{distance}}',
  noSpotsLeft: 'Seine Spots wurden gelöscht. Wähle neue.',
  noSpotsInRange: 'Keiner seiner Spots liegt gerade im Umkreis.',
  empty: {
    title: 'Lass Fellglow den Himmel beobachten',
    text: 'Wähle Bedingungen und Spots und erhalte eine Mitteilung, wenn die Chance gut ist.',
  },
  permission: {
    denied: {
      title: 'Mitteilungen sind aus',
      text: 'Kein Alarm erreicht dich, bis du sie erlaubst.',
    },
    undetermined: {
      title: 'Mitteilungen erlauben',
      text: 'Deine Alarme brauchen sie, um dich zu erreichen.',
    },
    allow: 'Erlauben',
  },
  status: {
    lastChecked: 'Zuletzt {{ago}} geprüft',
    never: 'Noch nicht geprüft',
    off: 'Alle Alarme sind aus',
    checkNow: 'Jetzt prüfen',
    background:
      'Dein Handy entscheidet, wann im Hintergrund geprüft wird, und hört womöglich auf, wenn du Fellglow wegwischst. Beim Öffnen wird immer geprüft.',
    foregroundOnly:
      'Das System entscheidet über Hintergrundprüfungen und erlaubt hier keine. Fellglow prüft, solange die App offen ist.',
    unchecked_one: '{{count}} Spot konnte nicht geprüft werden. Prüfe deine Verbindung.',
    unchecked_other: '{{count}} Spots konnten nicht geprüft werden. Prüfe deine Verbindung.',
    failed: 'Die Prüfung wurde nicht beendet. Prüfe den freien Speicher und versuche es erneut.',
  },
  announced: {
    title: 'Gemeldet',
    withdrawn: 'Zurückgezogen: nicht mehr wahrscheinlich',
    deferred: 'Wartet auf das Ende der Ruhezeit',
    already: 'Bereits gemeldet',
  },
  showMore: 'Mehr zeigen',
  quiet: {
    title: 'Ruhezeit',
    off: 'Aus: Alarme können nachts kommen',
    startMinute: 'Von',
    endMinute: 'Bis',
    help: 'Mitteilungen warten bis zum Ende der Ruhezeit. Was dann schon vorbei ist, wird nicht gemeldet.',
  },
  digest: {
    title: '{{total}} gute Chancen an deinen Spots',
    more: 'und {{total}} weitere',
  },
  form: {
    newTitle: 'Neuer Alarm',
    title: 'Alarm bearbeiten',
    delete: 'Alarm löschen',
    name: 'Name',
    spots: 'Spots',
    selectAll: 'Alle wählen',
    selectNone: 'Abwählen',
    hiddenSpots: '{{total}} weitere. Nutze die Suche.',
    noSpots: 'Alarme beobachten deine gespeicherten Spots. Füge zuerst einen hinzu.',
    minConfidence: 'Mindestwahrscheinlichkeit',
    minConfidenceHint:
      'Es zählt der mittlere Schätzwert. Eine breite, unsichere Spanne weckt dich also nicht.',
    notFound: 'Diesen Alarm gibt es nicht mehr',
    notFoundText: 'Er wurde wohl gelöscht.',
  },
  invalid: {
    conditions: 'Wähle mindestens eine Bedingung.',
    spots: 'Wähle mindestens einen Spot.',
    tooManySpots: 'Ein Alarm kann bis zu {{max}} Spots beobachten.',
  },
  preview: {
    title: 'Was jetzt gemeldet würde',
    loading: 'Vorhersage wird geprüft',
    count_one: '{{count}} Treffer in den nächsten 72 Stunden',
    count_other: '{{count}} Treffer in den nächsten 72 Stunden',
    none: 'Im Moment passt nichts. Du erfährst es, sobald sich das ändert.',
    incomplete: 'Wähle Bedingungen und Spots',
    digest: 'Sie kämen gesammelt in einer Mitteilung.',
    partial: 'Kein Treffer, aber es fehlen Daten',
  },
};
