import type { Catalogue } from '../catalogue';
import type { outlook as english } from '../en/outlook';

export const outlook: Catalogue<typeof english> = {
  title: 'Previsioni',
  periods: 'Momento della giornata',
  period: {
    dawn: 'Alba',
    day: 'Giorno',
    dusk: 'Sera',
    night: 'Notte',
  },
  today: {
    dawn: 'Alba di oggi',
    day: 'Oggi di giorno',
    dusk: 'Stasera',
    night: 'Stanotte',
  },
  tomorrow: {
    dawn: 'Alba di domani',
    day: 'Domani di giorno',
    dusk: 'Domani sera',
    night: 'Domani notte',
  },
  verdict: {
    go: 'Vai',
    maybe: 'Forse',
    sleepIn: 'Dormi',
    stayIn: 'Resta',
    unknown: 'Senza dati',
  },
  leaveBy: 'Parti entro',
  leaveNow: 'Parti subito',
  unreachable: 'Troppo tardi per arrivarci',
  inView: 'Nella tua direzione di ripresa',
  behind: 'Alle spalle della tua inquadratura',
  aboveCloud: '{{height}} sopra le nubi',
  underCloud: 'Dentro o sotto le nubi',
  nothingLikely: 'Niente di speciale in vista',
  noneSelectedLikely: 'Nessuna condizione scelta è probabile',
  noForecast: 'Nessuna previsione per questo momento',
  progress: {
    forecasts: 'Previsioni: {{done}} luoghi su {{total}}',
    terrain: 'Affinamento con il rilievo: {{done}} luoghi su {{total}}',
  },
  missing_one: '{{count}} luogo non ha previsioni.',
  missing_other: '{{count}} luoghi non hanno previsioni.',
  offline: 'Sei offline',
  more: {
    title: '{{shown}} luoghi su {{total}}',
    text: 'Ogni altro luogo richiede previsioni e rilievo propri, quindi tempo e dati mobili.',
    action: 'Controllane altri {{total}}',
    limit:
      'È il massimo confrontabile in una volta. Per vedere gli altri, scegli una base più vicina a loro.',
  },
  empty: {
    title: 'Quale luogo vale la sveglia?',
    text: 'Salva qualche luogo e li vedrai in classifica per ogni alba, giorno, sera e notte.',
  },
  grid: {
    show: 'Mostra tutti e tre i giorni',
    hide: 'Mostra la classifica',
    title: 'Tre giorni a colpo d’occhio',
  },
  filter: {
    title: 'Filtra',
    active: 'Filtra (attivo)',
    conditions: 'Condizioni',
    conditionsHint: 'Se non ne scegli nessuna, contano tutte e 16.',
    reset: 'Azzera il filtro',
    noSpots: 'Nessun luogo entro {{distance}}',
    noSpotsText: 'Aumenta la distanza o misura da un altro punto.',
  },
  radius: {
    label: 'Distanza massima',
    any: 'Nessun limite',
  },
  origin: {
    label: 'Misurata da',
    position: 'Ultima posizione',
    home: 'Base',
    chooseHome: 'Scegli la tua base',
    homeHint: '{{name}}. Tocca di nuovo Base per spostarla.',
    positionHint: '{{name}}, {{ago}}. Fellglow legge la tua posizione solo quando è aperta.',
    missing: 'Scegli da dove misurare le distanze.',
  },
  readyOffline_one: 'Previsioni salvate offline fino a {{time}}',
  readyOffline_other: '{{count}} previsioni salvate offline fino a {{time}}',
};
