import type { Catalogue } from '../catalogue';
import type { ar as english } from '../en/ar';

export const ar: Catalogue<typeof english> = {
  title: 'Ciel en RA',
  subtitle: 'Soleil, lune et Voie lactée sur votre vue',
  summary:
    'Les trajectoires du soleil, de la lune et du centre galactique sur l’horizon. {{events}}',
  changePlace: 'Changer de lieu : {{name}}',
  nightMode: 'Mode nuit rouge',
  readout: {
    label: 'Azimut et hauteur',
    up: '+{{angle}}',
    down: '−{{angle}}',
  },
  target: {
    sun: 'Soleil',
    moon: 'Lune',
    galacticCentre: 'Centre galactique',
    viewDirection: 'Direction de visée',
    subject: 'Sujet',
  },
  targetShort: {
    sun: 'Soleil',
    moon: 'Lune',
    galacticCentre: 'Centre gal.',
    viewDirection: 'Visée',
    subject: 'Sujet',
  },
  guide: {
    angle: '{{target}} : angle à parcourir',
    show: 'Se tourner vers : {{target}}',
  },
  event: {
    sunHorizon: {
      rising: 'Lever du soleil',
      setting: 'Coucher du soleil',
    },
    moonHorizon: {
      rising: 'Lever de lune',
      setting: 'Coucher de lune',
    },
    skyline: {
      rising: 'Premier rayon',
      setting: 'Dernier rayon',
    },
    day: {
      rising: 'Fin de l’heure dorée',
      setting: 'Heure dorée',
    },
    golden: {
      rising: 'Heure dorée',
      setting: 'Heure bleue',
    },
    blue: {
      rising: 'Aube civile, heure bleue',
      setting: 'Fin du civil',
    },
    nautical: {
      rising: 'Aube nautique',
      setting: 'Fin du nautique',
    },
    astronomical: {
      rising: 'Aube astronomique',
      setting: 'Fin de l’astronomique',
    },
  },
  lens: {
    label: 'Focale, plein format',
    phone: 'Mobile',
    portrait: 'Cadrage vertical',
    landscape: 'Cadrage horizontal',
  },
  camera: {
    label: 'Image de la caméra',
    deniedTitle: 'L’accès à la caméra est désactivé',
    deniedText:
      'Fellglow dessine le ciel sur l’image de la caméra et n’enregistre rien. Autorisez la caméra dans les réglages ou continuez sur un ciel peint.',
    continue: 'Utiliser un ciel peint',
    failed: 'La caméra n’a pas démarré, le ciel est donc peint. Une autre app l’utilise peut-être.',
  },
  calibration: {
    title: 'Calibrer',
    text: 'Faites glisser le tracé sur le vrai soleil, la lune ou les crêtes, et pincez pour ajuster sa taille. Ne fixez jamais le soleil.',
    left: 'Tracé vers la gauche',
    right: 'Tracé vers la droite',
    up: 'Tracé vers le haut',
    down: 'Tracé vers le bas',
    shrink: 'Réduire le tracé',
    enlarge: 'Agrandir le tracé',
    reset: 'Réinitialiser',
  },
  lookAround: {
    title: 'Regarder autour',
    text: 'Faites glisser le ciel ou utilisez ces flèches. Touchez un repère au bord pour vous tourner vers sa cible.',
    left: 'Regarder à gauche',
    right: 'Regarder à droite',
    up: 'Regarder en haut',
    down: 'Regarder en bas',
  },
  notice: {
    dismiss: 'Masquer la note',
    compass: 'Calibrez la boussole : décrivez un huit avec le téléphone, loin du métal.',
    align: 'Aligner à la main',
    noSensor: 'Pas de capteur de mouvement. Faites glisser la vue.',
    noSkyline: 'Relief indisponible : pas de ligne de crête. Connectez-vous pour le charger.',
    elsewhere: 'Voici le ciel vu de {{name}}, à {{distance}} de vous.',
    useHere: 'Afficher le ciel à ma position',
  },
};
