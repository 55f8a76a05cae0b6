import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'Impossible de partager le fichier GPX. Vérifiez l’espace libre et réessayez.',
    title: 'Exporter les spots en GPX',
    detail_one: '{{total}} spot, pour toute appli de cartes ou tout GPS',
    detail_other: '{{total}} spots, pour toute appli de cartes ou tout GPS',
    empty: 'Aucun spot enregistré',
  },
  import: {
    title: 'Importer des spots',
    formats: 'Depuis un fichier GPX, KML, KMZ, GeoJSON ou CSV',
    reading: 'Lecture du fichier',
    saving: 'Enregistrement des spots',
    confirm_one: 'Ajouter {{total}} spot',
    confirm_other: 'Ajouter {{total}} spots',
    otherFile: 'Choisir un autre fichier',
    result: 'Ajoutés : {{added}}, déjà là : {{existing}}, ignorés : {{skipped}}',
  },
  preview: {
    label: 'Entrées du fichier',
    added: 'Nouveaux',
    existing: 'Déjà là',
    skipped: 'Ignorés',
    none: 'Aucun dans ce fichier',
    unnamed: 'Sans nom',
    row: 'Ligne {{row}}',
    nothingNew: 'Rien de nouveau : les spots de ce fichier sont déjà enregistrés.',
    noPoints: 'Aucun point',
    onlyLines_one: 'Aucun point, {{count}} tracé ignoré',
    onlyLines_other: 'Aucun point, {{count}} tracés ignorés',
    noPointsHint: 'Seuls les repères et points de passage avec une position deviennent des spots.',
  },
  axisOrder: {
    title: 'Quelle colonne vient en premier ?',
    text: 'Le fichier n’a pas d’en-tête. Vérifiez son premier point : {{place}}',
    latLon: 'Latitude d’abord',
    lonLat: 'Longitude d’abord',
  },
  reason: {
    noPosition: 'Pas de position',
    unreadablePosition: 'Position illisible',
    outOfRange: 'Latitude ou longitude hors limites',
    extraColumns: 'Plus de cellules que de colonnes dans l’en-tête',
    duplicate: 'En double dans le fichier',
    line: 'Un tracé, pas un point',
    area: 'Une zone, pas un point',
    overlay: 'Une image superposée, pas un point',
    link: 'Un simple lien vers une carte en ligne. Exportez ses données.',
  },
  error: {
    title: 'Rien n’a été importé',
    tooLarge:
      'Le fichier dépasse {{size}} Mo. Exportez seulement les repères, sans tracés ni photos, ou scindez-le.',
    tooManyPoints:
      'Le fichier contient plus de {{points}} points. Scindez-le en fichiers plus petits.',
    empty: 'Le fichier est vide. Exportez-le ou téléchargez-le à nouveau.',
    malformed: 'Le fichier est tronqué ou endommagé. Exportez-le ou téléchargez-le à nouveau.',
    unclosedQuote:
      'Un guillemet de la ligne {{row}} n’est jamais fermé. Corrigez cette ligne et réessayez.',
    unknownFormat:
      'Choisissez un fichier GPX, KML, KMZ ou GeoJSON, ou un CSV avec latitude et longitude. Enregistrez d’abord un tableur en CSV.',
    unreadable: 'Impossible d’ouvrir le fichier. Enregistrez-le sur cet appareil et réessayez.',
  },
  title: 'Spots',
};
