import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'No se pudo compartir el archivo GPX. Comprueba el espacio libre e inténtalo de nuevo.',
    title: 'Exportar lugares como GPX',
    detail_one: '{{total}} lugar, para cualquier app de mapas o GPS',
    detail_other: '{{total}} lugares, para cualquier app de mapas o GPS',
    empty: 'Aún no hay lugares guardados',
  },
  import: {
    title: 'Importar lugares',
    formats: 'Desde un archivo GPX, KML, KMZ, GeoJSON o CSV',
    reading: 'Leyendo el archivo',
    saving: 'Guardando los lugares',
    confirm_one: 'Añadir {{total}} lugar',
    confirm_other: 'Añadir {{total}} lugares',
    otherFile: 'Elegir otro archivo',
    result: 'Añadidos: {{added}}, ya guardados: {{existing}}, omitidos: {{skipped}}',
  },
  preview: {
    label: 'Entradas del archivo',
    added: 'Nuevos',
    existing: 'Ya guardados',
    skipped: 'Omitidos',
    none: 'Ninguno en este archivo',
    unnamed: 'Sin nombre',
    row: 'Fila {{row}}',
    nothingNew: 'Nada nuevo: ya has guardado los lugares de este archivo.',
    noPoints: 'Ningún punto',
    onlyLines_one: 'Ningún punto, {{count}} línea omitida',
    onlyLines_other: 'Ningún punto, {{count}} líneas omitidas',
    noPointsHint: 'Solo los marcadores y waypoints con posición se convierten en lugares.',
  },
  axisOrder: {
    title: '¿Qué columna va primero?',
    text: 'El archivo no tiene cabecera. Comprueba su primer punto: {{place}}',
    latLon: 'Primero latitud',
    lonLat: 'Primero longitud',
  },
  reason: {
    noPosition: 'Sin posición',
    unreadablePosition: 'Posición ilegible',
    outOfRange: 'Latitud o longitud fuera de rango',
    extraColumns: 'Más celdas que columnas en la cabecera',
    duplicate: 'Repetido en el archivo',
    line: 'Una línea o ruta, no un punto',
    area: 'Un área, no un punto',
    overlay: 'Una imagen superpuesta, no un punto',
    link: 'Solo un enlace a un mapa en línea. Exporta sus datos.',
  },
  error: {
    title: 'No se ha importado nada',
    tooLarge:
      'El archivo supera los {{size}} MB. Exporta solo los marcadores, sin rutas ni fotos, o divídelo.',
    tooManyPoints: 'El archivo tiene más de {{points}} puntos. Divídelo en archivos más pequeños.',
    empty: 'El archivo está vacío. Expórtalo o descárgalo de nuevo.',
    malformed: 'El archivo está incompleto o dañado. Expórtalo o descárgalo de nuevo.',
    unclosedQuote:
      'Unas comillas de la fila {{row}} no se cierran. Corrige esa fila e inténtalo de nuevo.',
    unknownFormat:
      'Elige un archivo GPX, KML, KMZ o GeoJSON, o un CSV con columnas de latitud y longitud. Guarda antes la hoja de cálculo como CSV.',
    unreadable: 'No se pudo abrir el archivo. Guárdalo en este dispositivo e inténtalo de nuevo.',
  },
  title: 'Lugares',
};
