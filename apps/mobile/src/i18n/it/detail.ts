import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Condividi la scheda',
    action: 'Condividi',
    privacy: 'Indica il luogo, senza coordinate.',
    image: 'Scheda: {{name}}',
    estimate: 'Una stima: sul posto può andare diversamente',
    failed: 'Impossibile condividere la scheda. Riprova.',
  },
  window: '{{start}} – {{end}}',
  chance: 'Probabilità',
  face: 'Direzione',
  state: {
    live: 'Previsione',
    stored: 'Come l’hai vista',
    judged: 'Fissata alla valutazione',
  },
  earlyJudgement:
    'Deve ancora accadere. Rispondere ora blocca la previsione e non regola le successive.',
  why: 'Perché',
  limiting: 'Limita',
  factorScore: 'Quanto è favorevole',
  you: 'Tu',
  models: {
    title: 'Secondo ogni modello',
    agreement: 'Accordo {{value}}',
    noAnswer: 'nessuna risposta: manca un dato necessario',
  },
  missing: {
    title: 'Non disponibile: {{inputs}}',
    text: 'Per questo l’intervallo si allarga verso il basso.',
    noPrediction: 'Senza questo dato non c’è previsione. Non significa che non accadrà nulla.',
  },
  calibrated: {
    title: 'Regolata dalle tue valutazioni',
    text: 'I modelli danno {{from}}; con la tua cronologia, {{to}}.',
  },
  impossible: {
    title: 'Qui non è possibile',
    text: 'Il luogo o la stagione lo escludono, con qualsiasi tempo: {{reason}}.',
    action: 'Cerca un altro luogo',
  },
  alert: {
    action: 'Avvisami',
    needsSpot: 'Prima salva questo luogo',
    needsSpotText:
      'Gli avvisi seguono i tuoi luoghi salvati. Quando avrai salvato questo, potrai aggiungere qui un avviso.',
  },
  warning: {
    thunder: 'Evita creste, cime e specchi d’acqua, e vai via al primo tuono.',
    waves:
      'Alcune onde salgono molto più delle altre. Resta ben sopra la roccia bagnata e non dare mai le spalle al mare.',
    lensDew: 'L’aria è vicina al punto di rugiada. Porta una fascia anticondensa o uno scaldamani.',
  },
  cloudLayer: {
    low: 'Nubi basse',
    mid: 'Nubi medie',
    high: 'Nubi alte',
  },
  rayPath: {
    title: 'Percorso della luce',
    summary: 'Sezione in direzione del sole',
    arriving_one: 'Passa {{count}} raggio su {{total}}',
    arriving_other: 'Passano {{count}} raggi su {{total}}',
    localOnly: 'Solo dalle nubi locali',
    pathCloud: 'Nubi verso il sole',
    clear: 'Via libera',
    clearText: 'quasi nulla ferma la luce',
    terrain: 'Rilievo',
    stops_one: '{{count}} raggio bloccato',
    stops_other: '{{count}} raggi bloccati',
    dims: 'luce attenuata',
    toSun: 'Verso il sole →',
    layer: {
      low: 'Basse',
      mid: 'Medie',
      high: 'Alte',
    },
    target: {
      low: 'Le tue nubi basse, {{height}}',
      mid: 'Le tue nubi medie, {{height}}',
      high: 'I tuoi cirri, {{height}}',
      summit: 'La cima, {{height}}',
    },
    noTarget: 'Quasi nessuna nube da illuminare',
  },
  cloudTop: {
    title: 'Sommità delle nubi',
    range: 'Sommità delle nubi tra {{low}} e {{high}}',
    margin: 'sopra le nubi',
    climbAbove: 'Sali oltre',
    floor: 'Fondovalle {{height}}',
    position: {
      above: 'Sei al di sopra',
      uncertain: 'Sei al limite',
      below: 'Sei troppo in basso',
      noCloud: 'Nessuna nube in valle',
    },
  },
  night: {
    title: 'Durante la notte',
    coreAt: 'Centro a {{elevation}} alle {{time}}',
    core: 'Centro galattico',
    dark: 'Buio',
    moonless: 'Senza luna',
    clear: 'Sereno',
  },
  aurora: {
    title: 'Indice Kp',
    finding: '{{forecast}} previsto, {{needed}} necessario',
    forecast: 'Previsione',
    needed: 'Necessario',
    overhead: 'Allo zenit',
  },
  curves: {
    title: 'Le ore decisive',
    valuesAt: 'Valori alle {{time}}',
    above: 'meglio > {{value}}',
    below: 'meglio < {{value}}',
    range: 'Gamma dei modelli',
    favourable: 'Favorevole',
  },
  curve: {
    temperature: 'Temperatura',
    waterTemperature: 'Temperatura dell’acqua',
    dewPointSpread: 'Scarto di rugiada',
    wind: 'Vento',
    gusts: 'Raffiche',
    precipitation: 'Precipitazioni',
    cloudCover: 'Nuvolosità',
    directSun: 'Sole diretto',
    frostGrowth: 'Crescita della brina',
    snowOnTrees: 'Neve sugli alberi',
    crossWind: 'Vento attraverso la cresta',
    humidityAloft: 'Umidità in quota',
    breakers: 'Altezza dei frangenti',
    swellPeriod: 'Periodo delle onde',
  },
  advice: {
    tip: 'Consiglio di scatto',
    needs: 'Che cosa serve',
    notes: 'Buono a sapersi',
    up: '{{angle}} in alto',
    down: '{{angle}} in basso',
  },
  target: {
    sun: 'Verso il sole',
    awayFromSun: 'Con il sole alle spalle',
    acrossLight: 'Con luce laterale',
    savedView: 'La tua direzione salvata',
    subject: 'Verso il tuo soggetto',
    summit: 'Verso la cima',
    ridge: 'Sopra la cresta',
    valley: 'Sulla valle',
    water: 'Sull’acqua',
    sea: 'Verso il largo',
    galacticCore: 'Verso il centro galattico',
    oval: 'Verso l’ovale aurorale',
    overhead: 'In alto nel cielo',
  },
  note: {
    arriveEarly: 'Preparati 20 minuti prima: il colore può arrivare in anticipo.',
    frontLit: 'La tua vista salvata ha luce frontale.',
    sideLit: 'La tua vista salvata ha luce laterale.',
    backLit: 'La tua vista salvata è in controluce.',
    rime: 'La nebbia gelata dovrebbe formare galaverna sul lato sopravento.',
    fogReported: 'Un aeroporto vicino segnala già nebbia.',
    tideNotIncluded: 'La marea non è inclusa: consulta le tavole di marea.',
  },
  tip: {
    colourfulDawn:
      'Componi al buio ed esponi per il canale rosso. Il colore migliore arriva prima del sole.',
    afterglow:
      'Resta dopo il tramonto: le nubi più alte si accendono per ultime. Fissa il bilanciamento su luce diurna e guarda anche dietro di te.',
    goldenLight:
      'La luce laterale esalta le forme. Fai ombra all’obiettivo, o nascondi metà sole a f/16 per una stella.',
    alpenglow: 'Usa un tele e misura sulla roccia illuminata. Lascia la valle nell’ombra blu.',
    cloudInversion: 'Isola le creste emerse con il tele. Con 30 s o più di posa le nubi scorrono.',
    groundFog:
      'Mettiti appena sopra la nebbia e scatta verso la luce. Sovraesponi di uno stop, o verrà grigia.',
    steamFog:
      'Riprendi il vapore in controluce su una riva scura. Resta a 1/125 s o meno per fermare le volute.',
    reflectingWater:
      'Abbassati sulla riva riparata. Ruota il polarizzatore al minimo, o cancellerà il riflesso.',
    hoarfrost:
      'Lavora sul bordo dell’ombra: il sole la scioglie in pochi minuti. In controluce i cristalli brillano.',
    freshSnow:
      'Pensa ai tuoi passi prima di entrare nell’inquadratura. Sovraesponi di uno o due stop per una neve bianca.',
    lenticularClouds:
      'Restano ferme per ore: aspetta la luce radente. Zavorra il treppiede contro le raffiche.',
    brockenSpectre:
      'Da un punto sicuro, cerca gli anelli attorno alla testa della tua ombra. Metti a fuoco a mano e sottoesponi un po’.',
    rainbow:
      'Un arco intero richiede circa 19 mm su pieno formato. Ruota piano il polarizzatore: lo rafforza o lo cancella.',
    bigSurf:
      'Scatta dall’alto con un tele. 1/1000 s congela gli spruzzi, 1/4 s ne disegna le scie.',
    milkyWay:
      'Parti da 20 mm, f/2,8, 15 s e ISO 3200. Metti a fuoco a mano su una stella luminosa.',
    aurora:
      'Parti a tutta apertura, 5 s e ISO 3200, e accorcia quando danza. Uno scatto di prova la vede prima di te.',
  },
  needs: {
    colourfulDawn: 'Nubi medie o alte sopra di te e un lungo varco verso il sole che sorge.',
    afterglow: 'Nubi medie o alte sopra di te e un lungo varco verso il sole tramontato.',
    goldenLight: 'Un sole basso sopra l’orizzonte, aria limpida e nessuna nube davanti.',
    alpenglow: 'Una cima alta e sgombra, rivolta al sole, con la valle in ombra.',
    cloudInversion:
      'Aria fredda e umida intrappolata in valle sotto aria più mite, e un punto di vista più in alto.',
    groundFog:
      'Una notte serena e calma che raffreddi l’aria umida fino al punto di rugiada, meglio in una conca.',
    steamFog: 'Acqua libera molto più calda dell’aria, e poco vento.',
    reflectingWater: 'Acqua senza ghiaccio nei dintorni, quasi niente vento e niente pioggia.',
    hoarfrost: 'Ore di aria umida sotto zero e gelo che duri fino a giorno.',
    freshSnow: 'Neve nuova che né vento né disgelo abbiano tolto dagli alberi, poi una schiarita.',
    lenticularClouds:
      'Vento forte e costante attraverso una cresta, in aria stabile con uno strato umido.',
    brockenSpectre: 'Un sole basso alle spalle e nubi appena sotto un ripido pendio davanti a te.',
    rainbow: 'Pioggia davanti a te e sole diretto alle spalle, sotto i 42°.',
    bigSurf: 'Onde alte e lunghe che arrivano dritte su una costa aperta.',
    milkyWay:
      'Il centro galattico sopra l’orizzonte in una notte serena e senza luna, lontano dalle città.',
    aurora:
      'Attività geomagnetica sufficiente ad avvicinare l’ovale aurorale, e un cielo buio e sereno.',
  },
  windowLegend: 'Finestra',
};
