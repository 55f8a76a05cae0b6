import type { Catalogue } from '../catalogue';
import type { ask as english } from '../en/ask';

export const ask: Catalogue<typeof english> = {
  intro: {
    title: 'Frag nach dem Licht',
    text: 'Die KI erklärt Fellglows Prognosen für diesen Ort: was wahrscheinlich ist, warum und wann.',
  },
  suggestion: {
    title: 'Frag zum Beispiel',
    tomorrow: 'Lohnt es sich, morgen früh aufzustehen?',
    lens: 'Welches Objektiv?',
    cold: 'Wie kalt wird es?',
    risk: '{{name}}: Was ist das Risiko?',
    absent: '{{name}}: Warum nicht?',
    blueHour: 'Wann ist die blaue Stunde?',
  },
  composer: {
    label: 'Deine Frage',
    placeholder: 'Frag nach Licht oder Wetter',
    send: 'Senden',
    stop: 'Stoppen',
  },
  notice: {
    offline: 'Du bist offline. Frühere Antworten bleiben lesbar.',
    noForecast: 'Keine Vorhersage, daher nur Antworten zu Sonne und Mond.',
    terrain: 'Das Gelände wird geladen. Es prägt die Antworten.',
    skipTerrain: 'Nicht warten',
  },
  thread: {
    earlier: 'Frühere Fragen zeigen',
    pending: 'Liest die Vorhersage…',
    source: '{{provider}}, aus der Vorhersage. Eine Schätzung.',
    unanswered: 'Es kam keine Antwort.',
    askOther: '{{provider}} fragen',
    loadFailed: 'Der Chatverlauf konnte nicht geladen werden.',
  },
  step: {
    leave: 'Aufbruch',
    start: 'Beginn',
    best: 'Am besten',
    end: 'Ende',
  },
  clear: {
    open: 'Chat leeren',
    title: 'Chat leeren?',
    text: 'Alle Fragen und Antworten werden von diesem Gerät gelöscht, für alle Orte.',
  },
  context: {
    title: 'Was gesendet wird',
    pastTitle: 'Was gesendet wurde',
    subtitle: 'An: {{provider}}, mit festen Anweisungen',
    locale: 'Sprache und Einheiten',
    earlierTurns: 'Frühere Nachrichten',
    facts: 'Fellglows Ergebnisse',
  },
  consent: {
    title: {
      builtin: 'Mit der integrierten KI teilen?',
      own: 'Mit {{provider}} teilen?',
    },
    subtitle: 'Ohne deine Erlaubnis wird nichts gesendet',
    recipient: {
      title: 'Wer es erhält',
      builtin:
        'Fellglows Server und das KI-Modell dahinter. Der Server speichert deine Fragen nicht.',
      own: '{{provider}}, direkt, mit deinem Schlüssel und zu den dortigen Bedingungen.',
    },
    sent: {
      title: 'Was dieses Gerät verlässt',
      text: 'Deine Frage, die letzten Nachrichten sowie Vorhersage, Himmelszeiten und Gipfel des Orts, mit gerundeter Position.',
    },
    kept: {
      title: 'Was hier bleibt',
      text: 'Deine genaue Position sowie Namen und Notizen deiner Spots. Du kannst die Einwilligung in den Einstellungen widerrufen.',
    },
    allow: 'Erlauben und senden',
    decline: 'Jetzt nicht',
    withdraw: 'KI-Einwilligung widerrufen',
    given: 'Erteilt für: {{provider}}. Der Chatverlauf bleibt.',
    off: 'Teilen mit KI ist aus',
    offDetail: 'Fellglow fragt, bevor etwas gesendet wird.',
    withdrawn: 'Einwilligung widerrufen. Es wird nichts mehr gesendet.',
  },
  provider: {
    section: 'KI',
    title: 'KI-Anbieter',
    help: 'Karten, Wetter und Planung funktionieren ohne KI.',
    builtin: 'Integrierte KI',
    state: {
      builtin: 'Braucht keinen Schlüssel',
      saved: 'Schlüssel gespeichert',
      missing: 'Mit deinem eigenen Schlüssel',
    },
  },
  key: {
    label: 'API-Schlüssel von {{provider}}',
    hint: {
      device: 'Bleibt im sicheren Speicher dieses Telefons und kommt in keine Sicherung.',
      browser: 'Ein Browser behält ihn nur, bis du diese Seite schließt oder neu lädst.',
    },
    submit: 'Prüfen und speichern',
    replace: 'Ersetzen',
    remove: 'Entfernen',
    accepted: 'Schlüssel angenommen. Fragen gehen jetzt an {{provider}}.',
    error: {
      empty: 'Füge zuerst deinen Schlüssel ein.',
      malformed: 'Das ist kein API-Schlüssel. Kopiere ihn erneut bei deinem Anbieter.',
      rejected: 'Schlüssel abgelehnt. Er wurde nicht gespeichert, die integrierte KI ist aktiv.',
      unchecked:
        'Der Schlüssel ließ sich nicht prüfen und wurde nicht gespeichert. Prüfe deine Verbindung und versuche es erneut.',
    },
  },
  failure: {
    offline: 'Du bist offline, daher wurde nichts gesendet.',
    unreachable: 'Die KI ist nicht erreichbar. Prüfe deine Verbindung.',
    timeout: 'Die KI hat zu lange gebraucht.',
    limited: 'Gerade zu viele Fragen. Warte ein wenig.',
    refused: 'Der KI-Dienst hat diese Anfrage abgelehnt.',
    unavailable: 'Die KI ist gerade nicht verfügbar.',
    unreadable: 'Die KI hat keine brauchbare Antwort gesendet.',
    noConsent: 'Nichts wurde gesendet, weil das Teilen mit KI aus ist.',
    cancelled: 'Vor der Antwort gestoppt.',
    unconfigured:
      'Die integrierte KI ist auf diesem Server nicht verfügbar. In den Einstellungen kannst du einen eigenen Schlüssel eintragen.',
    budgetSpent:
      'Die integrierte KI hat ihr Tageslimit erreicht. Frag morgen, oder trage in den Einstellungen einen eigenen Schlüssel ein.',
    quotaExceeded:
      'Dein Schlüssel hat ein Limit erreicht. Prüfe Kontingent und Guthaben bei deinem Anbieter.',
    keyMissing:
      'Dein Schlüssel ist nicht mehr auf diesem Gerät. Trage ihn in den Einstellungen erneut ein.',
    keyRejected: 'Schlüssel abgelehnt. Die integrierte KI ist wieder aktiv.',
  },
  find: {
    title: 'Mit KI finden',
    placeholder: 'Vollmond knapp über der Burg im nächsten Frühling',
    submit: 'Formular ausfüllen',
    status: {
      pending: 'Liest deinen Satz…',
      filled: 'Formular ausgefüllt. Prüfe es vor der Suche.',
      needsSubject: 'Wähle unten dein Motiv und prüfe das Formular vor der Suche.',
      unchanged: 'Das Formular entspricht dem bereits.',
      unusable:
        'Das ergab keine brauchbaren Werte, das Formular bleibt unverändert. Nenne Sonne oder Mond, Richtung und Zeitraum.',
    },
  },
};
