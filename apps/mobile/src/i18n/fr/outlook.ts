import type { Catalogue } from '../catalogue';
import type { outlook as english } from '../en/outlook';

export const outlook: Catalogue<typeof english> = {
  title: 'Aperçu',
  periods: 'Moment de la journée',
  period: {
    dawn: 'Aube',
    day: 'Journée',
    dusk: 'Soir',
    night: 'Nuit',
  },
  today: {
    dawn: 'Ce matin',
    day: 'Aujourd’hui',
    dusk: 'Ce soir',
    night: 'Cette nuit',
  },
  tomorrow: {
    dawn: 'Demain à l’aube',
    day: 'Demain en journée',
    dusk: 'Demain soir',
    night: 'La nuit de demain',
  },
  verdict: {
    go: 'Foncez',
    maybe: 'Peut-être',
    sleepIn: 'Dormez',
    stayIn: 'Restez',
    unknown: 'Sans données',
  },
  leaveBy: 'Départ avant',
  leaveNow: 'Partez maintenant',
  unreachable: 'Trop tard pour y aller',
  inView: 'Dans votre axe de vue',
  behind: 'À l’opposé de votre axe de vue',
  aboveCloud: '{{height}} au-dessus des nuages',
  underCloud: 'Dans ou sous les nuages',
  nothingLikely: 'Rien de spécial en vue',
  noneSelectedLikely: 'Aucune des conditions choisies n’est probable',
  noForecast: 'Pas de prévision pour ce moment',
  progress: {
    forecasts: 'Prévisions : {{done}} spots sur {{total}}',
    terrain: 'Affinage avec le relief : {{done}} spots sur {{total}}',
  },
  missing_one: '{{count}} spot n’a pas de prévision.',
  missing_other: '{{count}} spots n’ont pas de prévision.',
  offline: 'Vous êtes hors ligne',
  more: {
    title: '{{shown}} spots sur {{total}}',
    text: 'Chaque spot supplémentaire demande sa prévision et son relief, donc du temps et des données mobiles.',
    action: 'En vérifier {{total}} de plus',
    limit:
      'L’aperçu n’en compare pas davantage à la fois. Pour voir les autres, choisissez un domicile plus proche d’eux.',
  },
  empty: {
    title: 'Quel spot vaut le réveil ?',
    text: 'Enregistrez quelques spots : l’aperçu les classe pour chaque aube, journée, soir et nuit.',
  },
  grid: {
    show: 'Afficher les trois jours',
    hide: 'Afficher le classement',
    title: 'Trois jours en un coup d’œil',
  },
  filter: {
    title: 'Filtrer',
    active: 'Filtrer (actif)',
    conditions: 'Conditions',
    conditionsHint: 'Sans sélection, les 16 comptent.',
    reset: 'Effacer le filtre',
    noSpots: 'Aucun spot à moins de {{distance}}',
    noSpotsText: 'Élargissez la distance ou mesurez depuis un autre endroit.',
  },
  radius: {
    label: 'Distance maximale',
    any: 'Sans limite',
  },
  origin: {
    label: 'Mesurée depuis',
    position: 'Dernière position',
    home: 'Domicile',
    chooseHome: 'Choisir votre domicile',
    homeHint: '{{name}}. Touchez à nouveau Domicile pour le déplacer.',
    positionHint:
      '{{name}}, {{ago}}. Fellglow ne lit votre position que lorsque l’app est ouverte.',
    missing: 'Choisissez d’où mesurer les distances.',
  },
  readyOffline_one: 'Prévisions disponibles hors ligne jusqu’à {{time}}',
  readyOffline_other: '{{count}} prévisions disponibles hors ligne jusqu’à {{time}}',
  unchecked_one: 'Non vérifié sur {{count}} spot, faute de données : {{names}}.',
  unchecked_other: 'Non vérifié sur {{count}} spots, faute de données : {{names}}.',
  unavailable: 'Impossible à vérifier : {{names}}',
  partlyUnavailable: 'Impossible à vérifier : {{names}}. Le reste est peu probable.',
};
