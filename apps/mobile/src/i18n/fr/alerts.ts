import type { Catalogue } from '../catalogue';
import type { alerts as english } from '../en/alerts';

export const alerts: Catalogue<typeof english> = {
  title: 'Alertes',
  subtitle: 'Une notification par belle occasion',
  add: 'Ajouter une alerte',
  list: 'Vos alertes',
  edit: 'Modifier {{name}}',
  saved: '« {{name}} » enregistrée.',
  deleted: '« {{name}} » supprimée.',
  spotCount_one: '{{count}} spot',
  spotCount_other: '{{count}} spots',
  minimum: 'dès {{percent}}',
  within: 'à moins de {{distance}}',
  noSpotsLeft: 'Ses spots ont été supprimés. Choisissez-en d’autres.',
  noSpotsInRange: 'Aucun de ses spots n’est à portée actuellement.',
  empty: {
    title: 'Laissez Fellglow surveiller le ciel',
    text: 'Choisissez des conditions et des spots, et recevez une notification quand les chances sont bonnes.',
  },
  permission: {
    denied: {
      title: 'Les notifications sont désactivées',
      text: 'Aucune alerte ne vous parviendra sans votre autorisation.',
    },
    undetermined: {
      title: 'Autoriser les notifications',
      text: 'Vos alertes en ont besoin pour vous parvenir.',
    },
    allow: 'Autoriser',
  },
  status: {
    lastChecked: 'Vérifié {{ago}}',
    never: 'Pas encore vérifié',
    off: 'Toutes les alertes sont désactivées',
    checkNow: 'Vérifier',
    background:
      'Votre téléphone décide du moment des vérifications en arrière-plan et peut les arrêter si vous fermez Fellglow d’un balayage. Ouvrir l’app vérifie toujours.',
    foregroundOnly:
      'Le système décide des vérifications en arrière-plan et n’en permet aucune ici. Fellglow vérifie tant que l’app est ouverte.',
    unchecked_one: '{{count}} spot n’a pas pu être vérifié. Vérifiez votre connexion.',
    unchecked_other: '{{count}} spots n’ont pas pu être vérifiés. Vérifiez votre connexion.',
    failed: 'La vérification n’a pas abouti. Vérifiez l’espace libre et réessayez.',
  },
  announced: {
    title: 'Annoncés',
    withdrawn: 'Retiré : n’est plus probable',
    deferred: 'En attente de la fin des heures calmes',
    already: 'Déjà annoncé',
  },
  showMore: 'Afficher plus',
  quiet: {
    title: 'Heures calmes',
    off: 'Désactivées : des alertes peuvent arriver la nuit',
    startMinute: 'De',
    endMinute: 'À',
    help: 'Les notifications attendent la fin des heures calmes. Une occasion déjà passée n’est pas annoncée.',
  },
  digest: {
    title: '{{total}} belles occasions sur vos spots',
    more: 'et {{total}} autres',
  },
  form: {
    newTitle: 'Nouvelle alerte',
    title: 'Modifier l’alerte',
    delete: 'Supprimer l’alerte',
    name: 'Nom',
    spots: 'Spots',
    selectAll: 'Tout choisir',
    selectNone: 'Effacer',
    hiddenSpots: '{{total}} de plus. Utilisez la recherche.',
    noSpots: 'Les alertes surveillent vos spots enregistrés. Ajoutez-en un pour continuer.',
    minConfidence: 'Probabilité minimale',
    minConfidenceHint:
      'Comparée à l’estimation centrale : une fourchette large et incertaine ne vous réveillera pas.',
    notFound: 'Cette alerte n’existe plus',
    notFoundText: 'Elle a peut-être été supprimée.',
  },
  invalid: {
    conditions: 'Choisissez au moins une condition.',
    spots: 'Choisissez au moins un spot.',
    tooManySpots: 'Une alerte peut surveiller jusqu’à {{max}} spots.',
  },
  preview: {
    title: 'Ce qui serait annoncé maintenant',
    loading: 'Vérification des prévisions',
    count_one: '{{count}} occasion d’ici 72 heures',
    count_other: '{{count}} occasions d’ici 72 heures',
    none: 'Rien ne correspond pour l’instant. Vous le saurez dès que cela change.',
    incomplete: 'Choisissez des conditions et des spots',
    digest: 'Elles arriveraient ensemble, en une seule notification.',
    partial: 'Aucune occasion, mais des données manquent',
  },
};
