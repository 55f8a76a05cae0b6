import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Partager la carte',
    action: 'Partager',
    privacy: 'Elle nomme le lieu, sans coordonnées.',
    image: 'Carte : {{name}}',
    estimate: 'Une estimation : sur place, cela peut varier',
    failed: 'Impossible de partager la carte. Réessayez.',
  },
  window: '{{start}} à {{end}}',
  chance: 'Chances',
  face: 'Direction',
  state: {
    live: 'Prévision',
    stored: 'Telle que vous l’avez vue',
    judged: 'Figée à l’évaluation',
  },
  earlyJudgement:
    'C’est encore à venir. Répondre maintenant fige la prévision, sans ajuster les suivantes.',
  why: 'Pourquoi',
  limiting: 'Limitant',
  factorScore: 'À quel point c’est favorable',
  you: 'Vous',
  models: {
    title: 'Chances par modèle',
    agreement: 'Accord {{value}}',
    noAnswer: 'sans réponse : il lui manque une donnée',
  },
  missing: {
    title: 'Indisponible : {{inputs}}',
    text: 'La fourchette descend plus bas pour en tenir compte.',
    noPrediction:
      'Sans cette donnée, pas de prévision. Cela ne veut pas dire qu’il ne se passera rien.',
  },
  calibrated: {
    title: 'Ajustée par vos évaluations',
    text: 'Les modèles donnent {{from}} ; avec votre historique, {{to}}.',
  },
  impossible: {
    title: 'Impossible ici',
    text: 'Le lieu ou la saison l’exclut, quel que soit le temps : {{reason}}.',
    action: 'Chercher un autre lieu',
  },
  alert: {
    action: 'M’alerter',
    needsSpot: 'Enregistrez d’abord ce lieu',
    needsSpotText:
      'Les alertes surveillent vos spots enregistrés. Une fois ce lieu enregistré, vous pourrez ajouter une alerte ici.',
  },
  warning: {
    thunder: 'Évitez crêtes, sommets et plans d’eau, et partez au premier grondement.',
    waves:
      'Certaines vagues montent bien plus haut. Restez loin au-dessus des rochers mouillés et ne tournez jamais le dos à la mer.',
    lensDew:
      'L’air est proche du point de rosée. Prévoyez une résistance chauffante ou une chaufferette.',
  },
  cloudLayer: {
    low: 'Nuages bas',
    mid: 'Nuages moyens',
    high: 'Nuages hauts',
  },
  rayPath: {
    title: 'Trajet de la lumière',
    summary: 'Coupe en direction du soleil',
    arriving_one: '{{count}} rayon sur {{total}} passe',
    arriving_other: '{{count}} rayons sur {{total}} passent',
    localOnly: 'D’après les nuages locaux',
    pathCloud: 'Nuages vers le soleil',
    clear: 'Voie libre',
    clearText: 'rien n’arrête la lumière',
    terrain: 'Relief',
    stops_one: '{{count}} rayon arrêté',
    stops_other: '{{count}} rayons arrêtés',
    dims: 'lumière atténuée',
    toSun: 'Vers le soleil →',
    layer: {
      low: 'Bas',
      mid: 'Moyens',
      high: 'Hauts',
    },
    target: {
      low: 'Vos nuages bas, {{height}}',
      mid: 'Vos nuages moyens, {{height}}',
      high: 'Vos cirrus, {{height}}',
      summit: 'Le sommet, {{height}}',
    },
    noTarget: 'Presque aucun nuage à éclairer',
  },
  cloudTop: {
    title: 'Sommet des nuages',
    range: 'Sommet des nuages entre {{low}} et {{high}}',
    margin: 'au-dessus',
    climbAbove: 'Montez au-dessus de',
    floor: 'Fond de vallée {{height}}',
    position: {
      above: 'Vous êtes au-dessus',
      uncertain: 'Ce sera juste',
      below: 'Vous êtes trop bas',
      noCloud: 'Pas de nuages en vallée',
    },
  },
  night: {
    title: 'Au fil de la nuit',
    coreAt: 'Centre à {{elevation}} à {{time}}',
    core: 'Centre galactique',
    dark: 'Nuit',
    moonless: 'Sans lune',
    clear: 'Dégagé',
  },
  aurora: {
    title: 'Indice Kp',
    finding: '{{forecast}} prévu, {{needed}} requis',
    forecast: 'Prévision',
    needed: 'Requis',
    overhead: 'Au zénith',
  },
  curves: {
    title: 'Les heures décisives',
    valuesAt: 'Valeurs à {{time}}',
    above: 'idéal > {{value}}',
    below: 'idéal < {{value}}',
    range: 'Écart des modèles',
    favourable: 'Favorable',
  },
  curve: {
    temperature: 'Température',
    waterTemperature: 'Température de l’eau',
    dewPointSpread: 'Écart au point de rosée',
    wind: 'Vent',
    gusts: 'Rafales',
    precipitation: 'Précipitations',
    cloudCover: 'Nébulosité',
    directSun: 'Soleil direct',
    frostGrowth: 'Formation du givre',
    snowOnTrees: 'Neige sur les arbres',
    crossWind: 'Vent en travers de la crête',
    humidityAloft: 'Humidité en altitude',
    breakers: 'Hauteur des déferlantes',
    swellPeriod: 'Période de la houle',
  },
  advice: {
    tip: 'Conseil photo',
    needs: 'Ce qu’il faut',
    notes: 'Bon à savoir',
    up: '{{angle}} vers le haut',
    down: '{{angle}} vers le bas',
  },
  target: {
    sun: 'Vers le soleil',
    awayFromSun: 'Dos au soleil',
    acrossLight: 'En lumière latérale',
    savedView: 'Votre direction enregistrée',
    subject: 'Vers votre sujet',
    summit: 'Vers le sommet',
    ridge: 'Au-dessus de la crête',
    valley: 'Sur la vallée',
    water: 'Sur l’eau',
    sea: 'Vers le large',
    galacticCore: 'Vers le centre galactique',
    oval: 'Vers l’ovale auroral',
    overhead: 'Haut dans le ciel',
  },
  note: {
    arriveEarly: 'Soyez en place 20 minutes avant le créneau : la couleur peut arriver plus tôt.',
    frontLit: 'Votre vue enregistrée est éclairée de face.',
    sideLit: 'Votre vue enregistrée est éclairée de côté.',
    backLit: 'Votre vue enregistrée est à contre-jour.',
    rime: 'Le brouillard givrant devrait déposer du givre côté vent.',
    fogReported: 'Un aérodrome proche signale déjà du brouillard.',
    tideNotIncluded: 'La marée n’est pas prise en compte : consultez les horaires.',
  },
  tip: {
    colourfulDawn:
      'Cadrez dans le noir et exposez pour le canal rouge. La plus belle couleur précède le soleil.',
    afterglow:
      'Restez après le coucher : les nuages les plus hauts s’allument en dernier. Réglez la balance sur lumière du jour et retournez-vous.',
    goldenLight:
      'La lumière latérale révèle le relief. Protégez l’objectif, ou masquez à demi le soleil à f/16 pour une étoile.',
    alpenglow:
      'Prenez un téléobjectif et mesurez sur la roche éclairée. Laissez la vallée dans l’ombre bleue.',
    cloudInversion:
      'Isolez des îlots de crêtes au téléobjectif. Une pose de 30 s ou plus fait couler les nuages.',
    groundFog:
      'Placez-vous juste au-dessus de la brume, face à la lumière. Surexposez d’un diaph, sinon elle vire au gris.',
    steamFog:
      'Cadrez la vapeur à contre-jour sur une rive sombre. Restez à 1/125 s ou plus vite pour garder les volutes.',
    reflectingWater:
      'Baissez-vous sur la rive abritée. Relâchez le polarisant, sinon il efface le reflet.',
    hoarfrost:
      'Suivez la limite de l’ombre : le soleil le fait fondre en quelques minutes. Le contre-jour fait briller les cristaux.',
    freshSnow:
      'Prévoyez vos pas avant d’entrer dans le cadre. Surexposez d’un à deux diaphs pour une neige blanche.',
    lenticularClouds:
      'Ils restent immobiles des heures : attendez la lumière rasante. Lestez le trépied contre les rafales.',
    brockenSpectre:
      'Depuis un endroit sûr, cherchez les anneaux autour de la tête de votre ombre. Faites le point à la main et sous-exposez un peu.',
    rainbow:
      'Un arc entier demande environ 19 mm en plein format. Tournez lentement le polarisant : il renforce l’arc ou l’efface.',
    bigSurf:
      'Photographiez en hauteur, au téléobjectif. 1/1000 s fige les embruns, 1/4 s en trace les lignes.',
    milkyWay:
      'Commencez à 20 mm, f/2,8, 15 s et 3200 ISO. Faites le point à la main sur une étoile brillante.',
    aurora:
      'Commencez à pleine ouverture, 5 s et 3200 ISO, puis raccourcissez si elle danse. Une photo test la révèle avant l’œil.',
  },
  needs: {
    colourfulDawn:
      'Des nuages moyens ou hauts au-dessus de vous, et une longue trouée vers le levant.',
    afterglow:
      'Des nuages moyens ou hauts au-dessus de vous, et une longue trouée vers le couchant.',
    goldenLight: 'Un soleil bas au-dessus de l’horizon, un air limpide et aucun nuage devant.',
    alpenglow: 'Un haut sommet dégagé, face au soleil, quand la vallée est dans l’ombre.',
    cloudInversion:
      'De l’air froid et humide piégé en vallée sous de l’air plus doux, et un point de vue au-dessus.',
    groundFog:
      'Une nuit claire et calme qui refroidit l’air humide jusqu’au point de rosée, surtout dans un creux.',
    steamFog: 'Une eau libre bien plus chaude que l’air, et peu de vent.',
    reflectingWater: 'Une eau libre de glace à proximité, presque pas de vent et pas de pluie.',
    hoarfrost: 'Des heures d’air humide sous zéro, et un gel qui tient jusqu’au jour.',
    freshSnow:
      'Une neige fraîche que ni le vent ni le dégel n’ont ôtée des arbres, puis une éclaircie.',
    lenticularClouds:
      'Un vent fort et régulier en travers d’une crête, dans un air stable avec une couche humide.',
    brockenSpectre: 'Un soleil bas dans le dos, et des nuages juste sous un à-pic devant vous.',
    rainbow: 'De la pluie devant vous et un soleil direct dans le dos, à moins de 42°.',
    bigSurf: 'Une houle haute et longue qui arrive de face sur une côte exposée.',
    milkyWay:
      'Le centre galactique au-dessus de l’horizon par une nuit claire et sans lune, loin des villes.',
    aurora:
      'Assez d’activité géomagnétique pour rapprocher l’ovale auroral, et un ciel noir et dégagé.',
  },
  windowLegend: 'Créneau',
};
