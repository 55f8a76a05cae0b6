import type { Catalogue } from '../catalogue';
import type { conditions as english } from '../en/conditions';

export const conditions: Catalogue<typeof english> = {
  changePlace: '{{name}}. Cambia luogo',
  alerts: 'Avvisi',
  saveSpot: 'Salva come spot',
  bestChance: 'Occasione migliore',
  face: 'Guarda verso {{bearing}}',
  none: {
    title: 'Dormi pure',
    text: 'Niente ha buone probabilità qui in questa previsione. I motivi sono sotto «Non previsti».',
  },
  timeline: {
    title: 'Prossime 72 h',
  },
  sunriseAt: 'Alba {{time}}',
  absent: {
    title: 'Non previsti',
    more: '{{name}} e altri {{others}}',
  },
  day: {
    title: 'Luce',
    astronomical: 'Crepuscolo astronomico',
    nautical: 'Crepuscolo nautico',
    civil: 'Crepuscolo civile',
    blue: 'Ora blu',
    golden: 'Ora d’oro',
    sun: 'Alba, tramonto',
    skyline: 'Sopra il rilievo',
    moon: 'Luna {{phase}}',
    always: {
      up: 'Visibile tutto il giorno',
      down: 'Mai visibile',
    },
    twilightAlways: {
      up: 'Mai così buio',
      down: 'Mai così chiaro',
    },
    sunrise: 'Alba',
    sunset: 'Tramonto',
    firstLight: 'Prima luce',
    lastLight: 'Ultima luce',
    later: '{{event}}, {{duration}} dopo',
    earlier: '{{event}}, {{duration}} prima',
    chart: 'Il percorso del sole rispetto al rilievo, {{range}}',
    moonless: 'Buio, senza luna',
    galacticCore: 'Centro della Via Lattea',
  },
  tools: 'Pianifica lo scatto',
  rawWeather: 'Dati meteo grezzi',
  credits: 'Dati: {{names}}',
  estimate: 'Le previsioni sono stime. Le condizioni locali possono variare.',
  climb: {
    title: 'Sopra la nebbia da {{height}}',
    text: '{{ascent}} più in alto: {{event}}',
  },
};
