import type { Catalogue } from '../catalogue';
import type { weather as english } from '../en/weather';

export const weather: Catalogue<typeof english> = {
  day: 'Giorno',
  hourly: 'Ora per ora',
  earlier: 'Ore precedenti',
  later: 'Ore successive',
  field: {
    agreement: 'Accordo modelli',
    aerosols: 'Aerosol',
    opticalDepth: 'spessore ottico',
    spread: 'Scarto di rugiada',
    wind: 'Vento {{height}}',
    windsAloft: 'Vento in quota',
  },
  clockChange: 'Cambio dell’ora: questo giorno ha {{hours}} ore.',
  tableNote:
    'Medie dei modelli meteo. L’accordo confronta le loro nubi. Le frecce seguono il vento; un trattino significa non disponibile.',
  twilight: {
    title: 'Percorso dei raggi al crepuscolo',
    model: 'Modello meteo',
    morning: 'Alba',
    evening: 'Sera',
    none: 'Nessun crepuscolo in questo giorno',
  },
  airports: {
    dewPoint: 'Punto di rugiada',
    cloudBase: 'Base delle nubi',
    none: 'Nessun aeroporto vicino ha trasmesso dati.',
  },
  sources: 'Fonti',
  source: {
    weather: 'Modelli meteo',
    sunPaths: 'Nubi verso il sole',
    valley: 'Fondovalle',
    recentWeather: 'Ultime tre settimane',
    aerosols: 'Aerosol',
    sea: 'Stato del mare',
    metar: 'Bollettini aeroportuali',
    kp: 'Previsione Kp',
    skyBrightness: 'Luminosità del cielo',
  },
  sourceState: {
    ok: 'disponibile',
    stale: 'non aggiornato',
    none: 'nulla per questo luogo',
  },
};
