import type { Catalogue } from '../catalogue';
import type { diorama as english } from '../en/diorama';

export const diorama: Catalogue<typeof english> = {
  diameter: '{{distance}} de large',
  trueScale: 'échelle réelle',
  showPlans: 'Voir mes plans',
  guessedHeights: 'Bâtiments hachurés : hauteur estimée.',
  timeStep: 'Pas de temps',
  mode: {
    orbit: 'Tourner autour de la maquette',
    lens: 'Regarder dans l’objectif',
  },
  move: {
    label: 'Boutons de déplacement et de zoom',
    left: 'Déplacer la vue à gauche',
    right: 'Déplacer la vue à droite',
    up: 'Déplacer la vue vers le haut',
    down: 'Déplacer la vue vers le bas',
  },
  aim: {
    label: 'Visée',
    sun: 'Suivre le soleil',
    moon: 'Suivre la lune',
    subject: 'Viser le sujet',
  },
  cloud: {
    top: 'Sommet des nuages {{height}}',
    below: '{{height}} sous vous, ±{{margin}}',
    above: '{{height}} au-dessus, ±{{margin}}',
  },
  summary: {
    orbit: 'Maquette 3D du relief, {{diameter}} de large, orientée à {{azimuth}}.',
    lens: 'Vue 3D à {{focalLength}}, visant l’azimut {{azimuth}}, hauteur {{elevation}}.',
    sun: 'Soleil à l’azimut {{azimuth}}, hauteur {{elevation}}.',
    moon: 'Lune à l’azimut {{azimuth}}, hauteur {{elevation}}, éclairée à {{percent}}.',
  },
  failure: {
    title: 'La vue 3D n’a pas pu démarrer',
    text: 'Les heures, les éclipses et les plans fonctionnent toujours. Le profil d’horizon montre le relief sans 3D.',
  },
  tab: {
    label: 'Mode de planification',
    time: 'Heure',
    eclipse: 'Éclipse',
    alignments: 'Alignements',
  },
  eclipse: {
    title: {
      partial: 'Éclipse partielle de Soleil',
      annular: 'Éclipse annulaire de Soleil',
      total: 'Éclipse totale de Soleil',
    },
    phase: {
      partial: 'Phase partielle',
      annular: 'Phase annulaire',
      total: 'Totalité',
      sunDown: 'Sous l’horizon',
    },
    contact: {
      first: 'Premier contact',
      second: 'Deuxième contact',
      maximum: 'Maximum',
      third: 'Troisième contact',
      fourth: 'Dernier contact',
    },
    previousContact: 'Contact précédent',
    nextContact: 'Contact suivant',
    time: 'Heure pendant l’éclipse',
    coverage: '{{percent}} du Soleil masqué',
    coverageHelp:
      'L’obscuration est la part du disque solaire masquée tant que le Soleil est levé.',
    sizeRatio: 'Lune {{ratio}} × Soleil',
    choose: 'Choisir une éclipse',
    show: 'Aller à cette éclipse',
    none: 'Aucune autre éclipse de Soleil n’est visible d’ici jusqu’à fin {{year}}.',
    listTitle: 'Éclipses de Soleil jusqu’en {{year}}',
    visibleHere: 'Visibles d’ici',
    elsewhere: 'Invisibles d’ici',
    nearEdge: 'En limite de la bande. Rapprochez-vous de son centre.',
    atSunset: 'Le Soleil se couche avant le maximum.',
    atSunrise: 'Le Soleil se lève après le maximum.',
    shortWarning: 'Protégez yeux et capteur par un filtre solaire.',
    warningTitle: 'Protégez vos yeux et votre capteur',
    warning:
      'Même un fin croissant de Soleil peut rendre aveugle et brûler un capteur. Portez des lunettes ISO 12312-2, placez un filtre solaire devant l’objectif et évitez les viseurs optiques. Un filtre ND ne suffit pas. Seule la totalité est sans danger.',
  },
  alignments: {
    prompt: 'Quand la lune ou le soleil se pose-t-il sur votre sujet dans l’année à venir ?',
    noSubject:
      'Choisissez un sujet ou une direction dans la recherche, puis parcourez ici les résultats.',
    none: 'Aucun résultat à ces dates. La recherche montre le passage le plus proche.',
    position: 'Résultat {{position}} sur {{total}}',
    previous: 'Résultat précédent',
    next: 'Résultat suivant',
    show: 'Aller à ce résultat',
    clear: 'Nouvelle recherche',
  },
  hidden: {
    sun: 'Soleil, masqué',
    moon: 'Lune, masquée',
  },
  unnamed: {
    photographer: 'Point de vue',
    subject: 'Sujet',
  },
};
