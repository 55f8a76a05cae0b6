import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'Impossibile condividere il file GPX. Controlla lo spazio libero e riprova.',
    title: 'Esporta i luoghi come GPX',
    detail_one: '{{total}} luogo, per qualsiasi app di mappe o GPS',
    detail_other: '{{total}} luoghi, per qualsiasi app di mappe o GPS',
    empty: 'Nessun luogo salvato',
  },
  import: {
    title: 'Importa luoghi',
    formats: 'Da un file GPX, KML, KMZ, GeoJSON o CSV',
    reading: 'Lettura del file',
    saving: 'Salvataggio dei luoghi',
    confirm_one: 'Aggiungi {{total}} luogo',
    confirm_other: 'Aggiungi {{total}} luoghi',
    otherFile: 'Scegli un altro file',
    result: 'Aggiunti: {{added}}, già presenti: {{existing}}, saltati: {{skipped}}',
  },
  preview: {
    label: 'Voci del file',
    added: 'Nuovi',
    existing: 'Già presenti',
    skipped: 'Saltati',
    none: 'Nessuno in questo file',
    unnamed: 'Senza nome',
    row: 'Riga {{row}}',
    nothingNew: 'Niente di nuovo: hai già salvato i luoghi di questo file.',
    noPoints: 'Nessun punto',
    onlyLines_one: 'Nessun punto, {{count}} linea saltata',
    onlyLines_other: 'Nessun punto, {{count}} linee saltate',
    noPointsHint: 'Solo segnaposto e waypoint con una posizione diventano luoghi.',
  },
  axisOrder: {
    title: 'Quale colonna viene prima?',
    text: 'Il file non ha intestazione. Controlla il primo punto: {{place}}',
    latLon: 'Prima la latitudine',
    lonLat: 'Prima la longitudine',
  },
  reason: {
    noPosition: 'Nessuna posizione',
    unreadablePosition: 'Posizione illeggibile',
    outOfRange: 'Latitudine o longitudine fuori intervallo',
    extraColumns: 'Più celle che colonne nell’intestazione',
    duplicate: 'Ripetuto nel file',
    line: 'Una linea o traccia, non un punto',
    area: 'Un’area, non un punto',
    overlay: 'Un’immagine sovrapposta, non un punto',
    link: 'Solo un link a una mappa online. Esportane i dati.',
  },
  error: {
    title: 'Non è stato importato nulla',
    tooLarge:
      'Il file supera i {{size}} MB. Esporta solo i segnaposto, senza tracce e foto, oppure dividilo.',
    tooManyPoints: 'Il file ha più di {{points}} punti. Dividilo in file più piccoli.',
    empty: 'Il file è vuoto. Esportalo o scaricalo di nuovo.',
    malformed: 'Il file è incompleto o danneggiato. Esportalo o scaricalo di nuovo.',
    unclosedQuote: 'Le virgolette nella riga {{row}} non sono chiuse. Correggi la riga e riprova.',
    unknownFormat:
      'Scegli un file GPX, KML, KMZ o GeoJSON, o un CSV con latitudine e longitudine. Salva prima il foglio di calcolo come CSV.',
    unreadable: 'Impossibile aprire il file. Salvalo su questo dispositivo e riprova.',
  },
  title: 'Luoghi',
};
