import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed:
      'Die GPX-Datei ließ sich nicht teilen. Prüfe den freien Speicher und versuche es erneut.',
    title: 'Spots als GPX exportieren',
    detail_one: '{{total}} Spot, für Karten-Apps und GPS-Geräte',
    detail_other: '{{total}} Spots, für Karten-Apps und GPS-Geräte',
    empty: 'Noch keine Spots gespeichert',
  },
  import: {
    title: 'Spots importieren',
    formats: 'Aus einer GPX-, KML-, KMZ-, GeoJSON- oder CSV-Datei',
    reading: 'Datei wird gelesen',
    saving: 'Spots werden gespeichert',
    confirm_one: '{{total}} Spot hinzufügen',
    confirm_other: '{{total}} Spots hinzufügen',
    otherFile: 'Andere Datei wählen',
    result: 'Hinzugefügt: {{added}}, schon da: {{existing}}, ausgelassen: {{skipped}}',
  },
  preview: {
    label: 'Einträge in der Datei',
    added: 'Neu',
    existing: 'Schon da',
    skipped: 'Ausgelassen',
    none: 'Keine in dieser Datei',
    unnamed: 'Ohne Namen',
    row: 'Zeile {{row}}',
    nothingNew: 'Nichts Neues: Die Spots dieser Datei hast du schon gespeichert.',
    noPoints: 'Keine Punkte',
    onlyLines_one: 'Keine Punkte, {{count}} Linie ausgelassen',
    onlyLines_other: 'Keine Punkte, {{count}} Linien ausgelassen',
    noPointsHint: 'Nur Markierungen und Wegpunkte mit Position werden zu Spots.',
  },
  axisOrder: {
    title: 'Welche Spalte steht vorn?',
    text: 'Die Datei hat keine Kopfzeile. Prüfe den ersten Punkt: {{place}}',
    latLon: 'Breite zuerst',
    lonLat: 'Länge zuerst',
  },
  reason: {
    noPosition: 'Keine Position',
    unreadablePosition: 'Position nicht lesbar',
    outOfRange: 'Breite oder Länge außerhalb des Bereichs',
    extraColumns: 'Mehr Zellen als Spalten in der Kopfzeile',
    duplicate: 'Steht doppelt in der Datei',
    line: 'Linie oder Track, kein Punkt',
    area: 'Eine Fläche, kein Punkt',
    overlay: 'Ein Bild-Overlay, kein Punkt',
    link: 'Nur ein Link zu einer Online-Karte. Exportiere die Kartendaten selbst.',
  },
  error: {
    title: 'Nichts wurde importiert',
    tooLarge:
      'Die Datei enthält mehr als {{size}} MB. Exportiere nur die Markierungen, ohne Tracks und Fotos, oder teile sie auf.',
    tooManyPoints: 'Die Datei hat mehr als {{points}} Punkte. Teile sie in kleinere Dateien auf.',
    empty: 'Die Datei ist leer. Exportiere oder lade sie erneut.',
    malformed: 'Die Datei ist unvollständig oder beschädigt. Exportiere oder lade sie erneut.',
    unclosedQuote:
      'Ein Anführungszeichen in Zeile {{row}} wird nicht geschlossen. Korrigiere die Zeile und versuche es erneut.',
    unknownFormat:
      'Wähle eine GPX-, KML-, KMZ- oder GeoJSON-Datei oder eine CSV mit Spalten für Breite und Länge. Speichere Tabellen zuerst als CSV.',
    unreadable:
      'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und versuche es erneut.',
  },
  title: 'Spots',
};
