import type { Catalogue } from '../catalogue';
import type { settings as english } from '../en/settings';

export const settings: Catalogue<typeof english> = {
  title: 'Réglages',
  subscription: {
    viewPlan: 'Voir l’abonnement annuel',
    manageHelp: 'Modifiez-le ou résiliez-le dans le compte de votre boutique d’applications.',
  },
  display: {
    title: 'Affichage',
    language: 'Langue',
    units: 'Unités',
    theme: 'Thème',
    help: 'Le mode nuit rouge préserve votre vision nocturne.',
  },
  units: {
    metric: 'Métrique',
    imperial: 'Impérial',
  },
  theme: {
    system: 'Auto',
    light: 'Clair',
    dark: 'Sombre',
    red: 'Nuit rouge',
  },
  tables: {
    spots: 'Spots',
    plans: 'Plans',
    judgements: 'Prévisions évaluées',
    alerts: 'Alertes',
    chatMessages: 'Messages de discussion',
  },
  backup: {
    title: 'Sauvegarde',
    help: 'Il n’y a pas de compte : gardez le fichier en lieu sûr. Il contient vos spots exacts et n’est pas chiffré.',
    create: 'Créer une sauvegarde',
    createDetail: 'Vos données et réglages en un fichier',
    creating: 'Préparation du fichier…',
    failed: 'Impossible de créer la sauvegarde. Vérifiez l’espace libre et réessayez.',
    tooLarge:
      'Une sauvegarde contient {{megabytes}} Mo au plus. Effacez les conversations ou quelques spots, puis réessayez.',
  },
  restore: {
    open: 'Restaurer une sauvegarde',
    openDetail: 'Remplace les données de cet appareil',
    reading: 'Vérification du fichier…',
    title: 'Restaurer cette sauvegarde ?',
    text: 'Elle date du {{date}} à {{time}} et remplace les données et réglages de cet appareil.',
    onDevice: 'Ici',
    inBackup: 'Fichier',
    confirm: 'Restaurer',
    done: 'Votre sauvegarde est restaurée.',
    chooseAnother: 'Choisir un autre fichier',
    unchanged: 'Rien n’a été modifié sur cet appareil.',
    failure: {
      unreadable: {
        title: 'Le fichier est illisible',
        text: 'S’il est dans le cloud, téléchargez-le d’abord sur cet appareil.',
      },
      tooLarge: {
        title: 'Le fichier est trop volumineux',
        text: 'Une sauvegarde Fellglow ne dépasse jamais {{megabytes}} Mo.',
      },
      notBackup: {
        title: 'Ce n’est pas une sauvegarde Fellglow',
        text: 'Cherchez un fichier dont le nom commence par « fellglow-backup ». Les spots d’une autre app s’importent dans les réglages.',
      },
      truncated: {
        title: 'La sauvegarde est incomplète',
        text: 'Il manque la fin du fichier. Copiez-le ou téléchargez-le à nouveau.',
      },
      corrupt: {
        title: 'La sauvegarde est endommagée',
        text: 'Son contenu n’est plus celui que Fellglow a enregistré. Essayez une autre copie.',
      },
      newerVersion: {
        title: 'Cette sauvegarde exige un Fellglow plus récent',
        text: 'Elle vient d’une version ultérieure. Mettez l’app à jour, puis restaurez-la.',
      },
    },
  },
  cache: {
    title: 'Stockage',
    clear: 'Vider le cache des prévisions',
    stored_one: '{{count}} prévision gardée hors ligne',
    stored_other: '{{count}} prévisions gardées hors ligne',
    empty: 'Aucune prévision enregistrée',
    cleared: 'Le cache des prévisions est vidé.',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
  },
  deletion: {
    open: 'Tout supprimer',
    title: 'Tout supprimer ?',
    text: 'Vos données, vos réglages et le relief hors ligne sont effacés sans retour possible. Votre essai ou abonnement continue.',
    backupFirst: 'Sauvegarder d’abord',
    confirm: 'Supprimer définitivement',
    done: 'Tout est supprimé.',
    failed: 'Impossible de tout supprimer. Réessayez.',
    affected: 'Sur cet appareil',
  },
  privacy: {
    title: 'Ce qui quitte cet appareil',
    headline: 'Vos spots restent à vous',
    summary: 'Sans compte, sans pub, sans traceur.',
    groups: {
      device: 'Reste sur cet appareil',
      server: 'Envoyé au serveur Fellglow',
      onRequest: 'Seulement à votre demande',
    },
    help: {
      device: 'La sauvegarde système de votre téléphone peut inclure les données de l’app.',
      server:
        'Comme tout serveur, il voit votre adresse IP, mais Fellglow ne l’enregistre pas. Il interroge pour vous les sources météo et cartographiques et garde leurs réponses par zone, non par personne.',
    },
    items: {
      work: {
        title: 'Spots, plans et historique',
        text: 'Avec vos notes, alertes et conversations.',
      },
      position: {
        title: 'Votre position exacte',
        text: 'Lue seulement quand l’app est ouverte. Soleil, lune, alignements et recherche de lieux sont calculés ici.',
      },
      camera: {
        title: 'L’image de la caméra',
        text: 'La vue RA l’affiche sans jamais l’enregistrer.',
      },
      forecast: {
        title: 'Une position arrondie',
        text: 'Pour les prévisions et alertes, à 0,01° près : environ {{distance}}.',
      },
      tiles: {
        title: 'Des carreaux de carte',
        text: 'Les carreaux de relief, de bâtiments et de points photo à charger pour les zones que vous consultez ou enregistrez.',
      },
      ai: {
        title: 'Les questions à l’IA',
        text: 'Avec votre accord, votre question, les derniers messages, la prévision, les horaires du ciel et les sommets du lieu vont au fournisseur choisi, avec une position et une altitude arrondies, mais pas les noms ni les notes de vos spots. Votre propre clé ne va qu’à son fournisseur.',
      },
      files: {
        title: 'Cartes, exports et sauvegardes',
        text: 'Ils vont là où vous les envoyez. Une carte nomme le lieu sans coordonnées. Exports et sauvegardes contiennent les positions exactes.',
      },
      purchase: {
        title: 'Votre achat',
        text: 'Votre boutique d’applications s’en charge. Fellglow ne voit jamais vos données de paiement.',
      },
    },
  },
  credits: {
    title: 'Crédits et licences',
    forecast: 'Météo et relief',
    forecastHelp:
      'Les sources de votre dernière prévision. Fellglow fusionne leurs données et en tire ses propres prédictions.',
    noForecast: 'Pas encore de prévision',
    noForecastDetail:
      'Chaque prévision cite ses sources. Elles s’affichent ici dès qu’une prévision est chargée.',
    map: 'Carte et lieux',
    software: 'Logiciels et polices',
    uses: {
      weather: 'Modèles météo',
      sunPaths: 'Trajets crépusculaires',
      valley: 'Relief',
      recentWeather: 'Météo récente',
      aerosols: 'Aérosols',
      sea: 'État de la mer',
      metar: 'Observations d’aéroport',
      kp: 'Activité géomagnétique',
      skyBrightness: 'Pollution lumineuse',
    },
  },
  licences: {
    title: 'Licences open source',
    detail: 'Les bibliothèques et polices de l’app',
    failedTitle: 'Les licences n’ont pas pu être chargées',
    failedText: 'Vérifiez votre connexion et réessayez.',
  },
};
