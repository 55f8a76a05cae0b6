import type { Catalogue } from '../catalogue';
import type { settings as english } from '../en/settings';

export const settings: Catalogue<typeof english> = {
  title: 'Einstellungen',
  subscription: {
    viewPlan: 'Jahresabo ansehen',
    manageHelp: 'Ändern oder kündigen kannst du es in den Kontoeinstellungen deines App-Stores.',
  },
  display: {
    title: 'Anzeige',
    language: 'Sprache',
    units: 'Einheiten',
    theme: 'Design',
    help: 'Rotlicht erhält die Dunkelanpassung deiner Augen.',
  },
  units: {
    metric: 'Metrisch',
    imperial: 'Imperial',
  },
  theme: {
    system: 'Auto',
    light: 'Hell',
    dark: 'Dunkel',
    red: 'Rotlicht',
  },
  tables: {
    spots: 'Spots',
    plans: 'Pläne',
    judgements: 'Bewertete Prognosen',
    alerts: 'Alarme',
    chatMessages: 'Chatnachrichten',
  },
  backup: {
    title: 'Backup',
    help: 'Es gibt kein Konto, also bewahre die Datei sicher auf. Sie enthält deine genauen Spots und ist nicht verschlüsselt.',
    create: 'Backup speichern',
    createDetail: 'Alle Daten und Einstellungen in einer Datei',
    creating: 'Datei wird erstellt …',
    failed:
      'Das Backup konnte nicht erstellt werden. Prüfe den freien Speicher und versuche es erneut.',
    tooLarge:
      'Ein Backup fasst bis zu {{megabytes}} MB. Lösche den Chatverlauf oder einige Spots und versuche es erneut.',
  },
  restore: {
    open: 'Backup wiederherstellen',
    openDetail: 'Ersetzt die Daten auf diesem Gerät',
    reading: 'Datei wird geprüft …',
    title: 'Dieses Backup wiederherstellen?',
    text: 'Es stammt vom {{date}}, {{time}} Uhr, und ersetzt die Daten und Einstellungen auf diesem Gerät.',
    onDevice: 'Jetzt',
    inBackup: 'Backup',
    confirm: 'Wiederherstellen',
    done: 'Dein Backup ist wiederhergestellt.',
    chooseAnother: 'Andere Datei wählen',
    unchanged: 'Auf diesem Gerät wurde nichts geändert.',
    failure: {
      unreadable: {
        title: 'Die Datei ist nicht lesbar',
        text: 'Liegt sie in einer Cloud, lade sie zuerst auf dieses Gerät.',
      },
      tooLarge: {
        title: 'Die Datei ist zu groß',
        text: 'Ein Fellglow-Backup ist nie größer als {{megabytes}} MB.',
      },
      notBackup: {
        title: 'Das ist kein Fellglow-Backup',
        text: 'Suche eine Datei, deren Name mit „fellglow-backup“ beginnt. Spots aus anderen Apps importierst du in den Einstellungen.',
      },
      truncated: {
        title: 'Das Backup ist unvollständig',
        text: 'Das Ende der Datei fehlt. Kopiere sie noch einmal oder lade sie neu herunter.',
      },
      corrupt: {
        title: 'Das Backup ist beschädigt',
        text: 'Der Inhalt ist nicht mehr so, wie Fellglow ihn gespeichert hat. Versuche eine andere Kopie.',
      },
      newerVersion: {
        title: 'Das Backup braucht ein neueres Fellglow',
        text: 'Es stammt aus einer späteren Version. Aktualisiere die App und stelle es dann wieder her.',
      },
    },
  },
  cache: {
    title: 'Speicher',
    clear: 'Vorhersage-Cache leeren',
    stored_one: '{{count}} Vorhersage offline gespeichert',
    stored_other: '{{count}} Vorhersagen offline gespeichert',
    empty: 'Keine Vorhersagen gespeichert',
    cleared: 'Der Vorhersage-Cache ist geleert.',
  },
  about: {
    title: 'Über Fellglow',
    version: 'Version {{version}}',
  },
  deletion: {
    open: 'Alles löschen',
    title: 'Alles löschen?',
    text: 'Alle Daten, Einstellungen und das Offline-Gelände werden unwiderruflich entfernt. Testphase oder Abo laufen weiter.',
    backupFirst: 'Erst ein Backup speichern',
    confirm: 'Endgültig löschen',
    done: 'Alles ist gelöscht.',
    failed: 'Es konnte nicht alles gelöscht werden. Versuche es erneut.',
    affected: 'Auf diesem Gerät',
  },
  privacy: {
    title: 'Was dieses Gerät verlässt',
    headline: 'Deine Spots bleiben deine',
    summary: 'Kein Konto, keine Werbung, kein Tracking.',
    groups: {
      device: 'Bleibt auf diesem Gerät',
      server: 'Geht an den Fellglow-Server',
      onRequest: 'Nur wenn du es willst',
    },
    help: {
      device: 'Das System-Backup deines Telefons kann die Daten der App enthalten.',
      server:
        'Wie jeder Server sieht er deine IP-Adresse, doch Fellglow protokolliert sie nicht. Er fragt die Wetter- und Kartenquellen für dich und speichert Antworten nach Gebiet, nicht nach Person.',
    },
    items: {
      work: {
        title: 'Spots, Pläne und Verlauf',
        text: 'Samt Notizen, Alarmen und Chatverlauf.',
      },
      position: {
        title: 'Deine genaue Position',
        text: 'Wird nur bei geöffneter App gelesen. Sonne, Mond, Ausrichtungen und Ortssuche werden hier berechnet.',
      },
      camera: {
        title: 'Das Kamerabild',
        text: 'Die AR-Ansicht zeigt es und nimmt nichts auf.',
      },
      forecast: {
        title: 'Eine gerundete Position',
        text: 'Für Vorhersagen und Alarme, auf 0,01° genau: etwa {{distance}}.',
      },
      tiles: {
        title: 'Kartenkacheln',
        text: 'Welche Kacheln mit Gelände, Gebäuden und Fotopunkten für die Gebiete nötig sind, die du ansiehst oder speicherst.',
      },
      ai: {
        title: 'Fragen an die KI',
        text: 'Mit deiner Einwilligung gehen deine Frage, die letzten Nachrichten sowie Vorhersage, Himmelszeiten und Gipfel des Orts mit gerundeter Position und Höhe an den gewählten Anbieter, nicht aber Namen und Notizen deiner Spots. Dein eigener Schlüssel geht nur an seinen Anbieter.',
      },
      files: {
        title: 'Karten, Exporte und Backups',
        text: 'Sie gehen dorthin, wohin du sie schickst. Eine Karte nennt den Ort ohne Koordinaten. Exporte und Backups enthalten genaue Positionen.',
      },
      purchase: {
        title: 'Dein Kauf',
        text: 'Ihn wickelt dein App-Store ab. Fellglow sieht deine Zahlungsdaten nie.',
      },
    },
  },
  credits: {
    title: 'Quellen und Lizenzen',
    forecast: 'Wetter und Gelände',
    forecastHelp:
      'Die Quellen deiner letzten Vorhersage. Fellglow führt ihre Daten zusammen und leitet eigene Prognosen ab.',
    noForecast: 'Noch keine Vorhersage',
    noForecastDetail:
      'Jede Vorhersage nennt ihre Quellen. Sie erscheinen hier, sobald eine geladen ist.',
    map: 'Karte und Orte',
    software: 'Software und Schrift',
    uses: {
      weather: 'Wettermodelle',
      sunPaths: 'Dämmerungspfade',
      valley: 'Gelände',
      recentWeather: 'Wetter der letzten Wochen',
      aerosols: 'Aerosole',
      sea: 'Seegang',
      metar: 'Flughafenmeldungen',
      kp: 'Geomagnetische Aktivität',
      skyBrightness: 'Lichtverschmutzung',
    },
  },
  licences: {
    title: 'Open-Source-Lizenzen',
    detail: 'Die Bibliotheken und Schriften dieser App',
    failedTitle: 'Die Lizenzen wurden nicht geladen',
    failedText: 'Prüfe deine Verbindung und versuche es erneut.',
  },
};
