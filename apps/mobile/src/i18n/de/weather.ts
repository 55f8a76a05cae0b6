import type { Catalogue } from '../catalogue';
import type { weather as english } from '../en/weather';

export const weather: Catalogue<typeof english> = {
  day: 'Tag',
  hourly: 'Stunde für Stunde',
  earlier: 'Frühere Stunden',
  later: 'Spätere Stunden',
  field: {
    agreement: 'Modellkonsens',
    aerosols: 'Aerosole',
    opticalDepth: 'optische Dicke',
    spread: 'Taupunktabstand',
    wind: 'Wind {{height}}',
    windsAloft: 'Höhenwind',
  },
  clockChange: 'Zeitumstellung: Dieser Tag hat {{hours}} Stunden.',
  tableNote:
    'Mittel der Wettermodelle. Der Konsens vergleicht ihre Wolken. Pfeile zeigen, wohin der Wind weht; ein Strich heißt nicht verfügbar.',
  twilight: {
    title: 'Lichtweg in der Dämmerung',
    model: 'Wettermodell',
    morning: 'Morgen',
    evening: 'Abend',
    none: 'Keine Dämmerung an diesem Tag',
  },
  airports: {
    dewPoint: 'Taupunkt',
    cloudBase: 'Wolkenbasis',
    none: 'Kein Flugplatz in der Nähe hat gemeldet.',
  },
  sources: 'Quellen',
  source: {
    weather: 'Wettermodelle',
    sunPaths: 'Wolken in Sonnenrichtung',
    valley: 'Talboden',
    recentWeather: 'Letzte drei Wochen',
    aerosols: 'Aerosole',
    sea: 'Seegang',
    metar: 'Flugplatzmeldungen',
    kp: 'Kp-Vorhersage',
    skyBrightness: 'Himmelshelligkeit',
  },
  sourceState: {
    ok: 'verfügbar',
    stale: 'nicht aktualisiert',
    none: 'nichts für diesen Ort',
  },
};
