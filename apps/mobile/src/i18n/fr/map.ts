import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  northUp: 'Orienter la carte au nord',
  scale: 'Échelle : {{length}}',
  failure: {
    title: 'Impossible d’afficher la carte',
    text: 'La recherche, les spots et les prévisions fonctionnent toujours. Redémarrer l’app peut aider.',
  },
  credits: {
    title: 'Crédits de la carte',
    short: '© OpenStreetMap et al.',
    publicDomain: 'Domaine public',
    uses: {
      openStreetMap: 'Points photo, sommets, chemins, eaux et bâtiments',
      geoNames: 'Noms de lieux et recherche',
      gshhg: 'Côtes et lacs',
      naturalEarth: 'Frontières, fleuves, glaciers et noms de paysages',
      relief: 'Relief mondial, via KDE Marble',
      fonts: 'Lettrage',
    },
    waterLicence: 'Licence des données côtières',
  },
  locate: 'Afficher ma position',
  settings: 'Réglages',
  saved: 'Enregistré',
  openCentre: 'Ouvrir le centre de la carte',
  resizeSheet: 'Monter ou baisser le panneau',
  date: {
    label: 'Jour des lignes du soleil et de la lune',
    reset: 'Revenir à aujourd’hui',
  },
  directions: {
    sun: {
      rise: 'Lever du soleil',
      set: 'Coucher du soleil',
    },
    moon: {
      rise: 'Lever de lune',
      set: 'Coucher de lune',
    },
  },
  placeName: {
    near: 'Vers {{name}}',
    offset: '{{name}}, {{distance}} {{direction}}',
  },
  search: {
    label: 'Rechercher sur la carte',
    placeholder: 'Points de vue, cascades, lieux',
    clear: 'Effacer la recherche',
    results: 'Résultats de recherche',
    groups: {
      coordinates: 'Coordonnées',
      spot: 'Vos spots',
      point: 'Points photo',
      town: 'Villes et villages',
      peak: 'Sommets proches',
      nature: 'Lacs, îles et montagnes',
    },
    empty: {
      title: 'Aucun résultat',
      text: 'Essayez la ville la plus proche ou collez des coordonnées. Les points photo se trouvent une fois leur région affichée sur la carte.',
    },
    townsFailed: 'Impossible de lire la liste des villes.',
    filtered: 'Votre filtre masque certains points photo.',
  },
  filter: {
    open: 'Filtrer les points photo',
    reset: 'Tout voir',
    type: 'Type',
    distance: 'Distance',
    inView: 'À l’écran',
    types: {
      viewpoint: 'Points de vue',
      waterfall: 'Cascades',
      castle: 'Châteaux',
      bridge: 'Ponts',
    },
  },
  nearby: {
    label: 'Spots et points photo',
    nearUser: 'Près de vous',
    nearCentre: 'Dans ce secteur',
    spotCount_one: '{{count, number}} spot',
    spotCount_other: '{{count, number}} spots',
    pointCount_one: '{{count, number}} point photo',
    pointCount_other: '{{count, number}} points photo',
    hint: 'Touchez la carte pour ouvrir un lieu. Appuyez longuement pour ses conditions.',
    zoomedOut: 'Zoomez ou cherchez un lieu pour voir ses points photo.',
    failed: 'Certains points photo n’ont pas pu être chargés.',
    offline:
      'Vous êtes hors ligne. Seuls les points photo des régions déjà consultées s’affichent.',
    noMatch: 'Rien ici ne correspond à votre filtre.',
    empty: 'Aucun point photo n’est cartographié ici. Dézoomez ou déplacez la carte.',
  },
  picker: {
    hint: 'Cherchez ou touchez la carte',
    point: 'Point sur la carte',
    markCentre: 'Marquer le centre de la carte',
    clear: 'Retirer le repère',
    confirm: 'Utiliser ce lieu',
  },
};
