import type { Catalogue } from '../catalogue';
import type { ask as english } from '../en/ask';

export const ask: Catalogue<typeof english> = {
  intro: {
    title: 'Parlons lumière',
    text: 'L’IA explique les prévisions de Fellglow pour ce lieu : ce qui est probable, pourquoi, et quand y être.',
  },
  suggestion: {
    title: 'Par exemple',
    tomorrow: 'Demain vaut-il un réveil tôt ?',
    lens: 'Quel objectif ?',
    cold: 'Fera-t-il froid ?',
    risk: '{{name}} : quel est le risque ?',
    absent: '{{name}} : pourquoi pas ?',
    blueHour: 'Quand est l’heure bleue ?',
  },
  composer: {
    label: 'Votre question',
    placeholder: 'Lumière ou météo ?',
    send: 'Envoyer',
    stop: 'Arrêter',
  },
  notice: {
    offline: 'Vous êtes hors ligne. Les réponses précédentes restent lisibles.',
    noForecast: 'Sans prévision, les réponses se limitent au soleil et à la lune.',
    terrain: 'Chargement du relief, dont dépendent les réponses.',
    skipTerrain: 'Ne pas attendre',
  },
  thread: {
    earlier: 'Voir les questions précédentes',
    pending: 'Lecture de la prévision…',
    source: '{{provider}}, d’après la prévision. Une estimation.',
    unanswered: 'Aucune réponse reçue.',
    askOther: 'Essayer : {{provider}}',
    loadFailed: 'Impossible de charger la discussion.',
  },
  step: {
    leave: 'Départ',
    start: 'Début',
    best: 'Idéal',
    end: 'Fin',
  },
  clear: {
    open: 'Effacer',
    title: 'Effacer la discussion ?',
    text: 'Toutes les questions et réponses sont supprimées de cet appareil, pour tous les lieux.',
  },
  context: {
    title: 'Ce qui est envoyé',
    pastTitle: 'Ce qui a été envoyé',
    subtitle: 'À : {{provider}}, avec des consignes fixes',
    locale: 'Langue et unités',
    earlierTurns: 'Messages précédents',
    facts: 'Les résultats de Fellglow',
  },
  consent: {
    title: {
      builtin: 'Partager avec l’IA intégrée ?',
      own: 'Partager avec {{provider}} ?',
    },
    subtitle: 'Rien n’est envoyé sans votre accord',
    recipient: {
      title: 'Qui le reçoit',
      builtin:
        'Le serveur de Fellglow et le modèle d’IA qu’il utilise. Le serveur ne garde pas vos questions.',
      own: '{{provider}}, directement, avec votre clé et selon ses propres conditions.',
    },
    sent: {
      title: 'Ce qui quitte cet appareil',
      text: 'Votre question, les derniers messages, ainsi que la prévision, les horaires du ciel et les sommets du lieu, avec une position arrondie.',
    },
    kept: {
      title: 'Ce qui reste ici',
      text: 'Votre position exacte, et les noms et notes de vos spots. Vous pouvez retirer votre accord dans les réglages.',
    },
    allow: 'Autoriser et envoyer',
    decline: 'Pas maintenant',
    withdraw: 'Retirer l’accord pour l’IA',
    given: 'Donné pour : {{provider}}. La discussion est conservée.',
    off: 'Le partage avec l’IA est désactivé',
    offDetail: 'Fellglow demande avant tout envoi.',
    withdrawn: 'Accord retiré. Plus rien n’est envoyé.',
  },
  provider: {
    section: 'IA',
    title: 'Fournisseur d’IA',
    help: 'Cartes, météo et préparation fonctionnent sans IA.',
    builtin: 'IA intégrée',
    state: {
      builtin: 'Sans clé',
      saved: 'Clé enregistrée',
      missing: 'Avec votre propre clé',
    },
  },
  key: {
    label: 'Clé API {{provider}}',
    hint: {
      device: 'Gardée dans le stockage sécurisé de ce téléphone, jamais dans une sauvegarde.',
      browser: 'Un navigateur ne la garde que jusqu’à la fermeture ou au rechargement de la page.',
    },
    submit: 'Vérifier et enregistrer',
    replace: 'Remplacer',
    remove: 'Supprimer',
    accepted: 'Clé acceptée. Les questions vont désormais à {{provider}}.',
    error: {
      empty: 'Collez d’abord votre clé.',
      malformed: 'Ce n’est pas une clé API. Copiez-la de nouveau chez votre fournisseur.',
      rejected: 'Clé refusée. Elle n’a pas été enregistrée, et l’IA intégrée est active.',
      unchecked:
        'Impossible de vérifier la clé, elle n’a donc pas été enregistrée. Vérifiez votre connexion et réessayez.',
    },
  },
  failure: {
    offline: 'Vous êtes hors ligne, rien n’a été envoyé.',
    unreachable: 'Impossible de joindre l’IA. Vérifiez votre connexion.',
    timeout: 'L’IA a mis trop de temps à répondre.',
    limited: 'Trop de questions pour l’instant. Patientez un peu.',
    refused: 'Le service d’IA a refusé cette demande.',
    unavailable: 'L’IA est indisponible pour le moment.',
    unreadable: 'L’IA n’a pas envoyé de réponse utilisable.',
    noConsent: 'Rien n’a été envoyé : le partage avec l’IA est désactivé.',
    cancelled: 'Arrêté avant la réponse.',
    unconfigured:
      'L’IA intégrée est indisponible sur ce serveur. Vous pouvez ajouter votre clé dans les réglages.',
    budgetSpent:
      'L’IA intégrée a atteint sa limite du jour. Revenez demain, ou ajoutez votre clé dans les réglages.',
    quotaExceeded:
      'Votre clé a atteint une limite. Vérifiez son quota et son crédit chez votre fournisseur.',
    keyMissing: 'Votre clé n’est plus sur cet appareil. Ajoutez-la de nouveau dans les réglages.',
    keyRejected: 'Clé refusée. L’IA intégrée est de nouveau active.',
  },
  find: {
    title: 'Trouver avec l’IA',
    placeholder: 'Pleine lune juste au-dessus du château au printemps',
    submit: 'Remplir le formulaire',
    status: {
      pending: 'Lecture de votre phrase…',
      filled: 'Formulaire rempli. Vérifiez-le avant de chercher.',
      needsSubject:
        'Choisissez votre sujet ci-dessous, puis vérifiez le formulaire avant de chercher.',
      unchanged: 'Le formulaire correspond déjà.',
      unusable:
        'Aucun réglage utilisable, le formulaire est inchangé. Indiquez le soleil ou la lune, sa position et la période.',
    },
  },
};
