import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Karte teilen',
    action: 'Teilen',
    privacy: 'Sie nennt den Ort, aber keine Koordinaten.',
    image: 'Karte für {{name}}',
    estimate: 'Eine Schätzung: vor Ort kann es anders sein',
    failed: 'Die Karte ließ sich nicht teilen. Versuch es noch einmal.',
  },
  window: '{{start}} bis {{end}}',
  chance: 'Chance',
  face: 'Richtung',
  state: {
    live: 'Vorhersage',
    stored: 'Wie zuletzt gesehen',
    judged: 'Wie bewertet gespeichert',
  },
  earlyJudgement:
    'Das steht noch bevor. Eine Antwort jetzt friert die Prognose ein und justiert keine späteren Chancen.',
  why: 'Warum',
  limiting: 'Bremst',
  factorScore: 'Wie günstig es ist',
  you: 'Du',
  models: {
    title: 'Chance je Modell',
    agreement: 'Konsens {{value}}',
    noAnswer: 'keine Antwort: ein nötiger Wert fehlt',
  },
  missing: {
    title: 'Nicht verfügbar: {{inputs}}',
    text: 'Die Spanne reicht deshalb weiter nach unten.',
    noPrediction: 'Ohne diese Daten gibt es keine Prognose. Das heißt nicht, dass nichts passiert.',
  },
  calibrated: {
    title: 'Durch deine Bewertungen justiert',
    text: 'Die Modelle ergeben {{from}}, mit deinem Verlauf sind es {{to}}.',
  },
  impossible: {
    title: 'Hier nicht möglich',
    text: 'Ort oder Jahreszeit schließen es aus, bei jedem Wetter: {{reason}}.',
    action: 'Anderen Ort suchen',
  },
  alert: {
    action: 'Alarm anlegen',
    needsSpot: 'Speichere zuerst diesen Ort',
    needsSpotText:
      'Alarme beobachten deine gespeicherten Spots. Sobald dieser Ort dazugehört, kannst du hier einen Alarm anlegen.',
  },
  warning: {
    thunder: 'Meide Grate, Gipfel und offenes Wasser, und geh beim ersten Donner.',
    waves:
      'Einzelne Wellen laufen viel höher auf. Bleib weit über nassem Fels und dreh dem Meer nie den Rücken zu.',
    lensDew: 'Die Luft ist nah am Taupunkt. Nimm ein Heizband oder einen Handwärmer mit.',
  },
  cloudLayer: {
    low: 'Tiefe Wolken',
    mid: 'Mittlere Wolken',
    high: 'Hohe Wolken',
  },
  rayPath: {
    title: 'Weg des Lichts',
    summary: 'Querschnitt in Richtung Sonne',
    arriving_one: '{{count}} von {{total}} Strahlen kommt an',
    arriving_other: '{{count}} von {{total}} Strahlen kommen an',
    localOnly: 'Nur nach örtlichen Wolken',
    pathCloud: 'Wolken in Sonnenrichtung',
    clear: 'Freier Weg',
    clearText: 'kaum etwas hält das Licht auf',
    terrain: 'Gelände',
    stops_one: '{{count}} Strahl blockiert',
    stops_other: '{{count}} Strahlen blockiert',
    dims: 'Licht gedämpft',
    toSun: 'Zur Sonne →',
    layer: {
      low: 'Tief',
      mid: 'Mittel',
      high: 'Hoch',
    },
    target: {
      low: 'Tiefe Wolken über dir, {{height}}',
      mid: 'Mittlere Wolken über dir, {{height}}',
      high: 'Zirren über dir, {{height}}',
      summit: 'Der Gipfel, {{height}}',
    },
    noTarget: 'Kaum Wolken zum Anleuchten',
  },
  cloudTop: {
    title: 'Obergrenze und du',
    range: 'Obergrenze zwischen {{low}} und {{high}}',
    margin: 'über den Wolken',
    climbAbove: 'Steig höher als',
    floor: 'Talboden {{height}}',
    position: {
      above: 'Du stehst darüber',
      uncertain: 'Es wird knapp',
      below: 'Du stehst zu tief',
      noCloud: 'Keine Wolken im Tal',
    },
  },
  night: {
    title: 'Durch die Nacht',
    coreAt: 'Zentrum {{elevation}} hoch um {{time}}',
    core: 'Galaktisches Zentrum',
    dark: 'Dunkel',
    moonless: 'Mondlos',
    clear: 'Klar',
  },
  aurora: {
    title: 'Kp-Index',
    finding: '{{forecast}} erwartet, {{needed}} nötig',
    forecast: 'Vorhersage',
    needed: 'Nötig',
    overhead: 'Im Zenit',
  },
  curves: {
    title: 'Die Stunden davor',
    valuesAt: 'Werte um {{time}}',
    above: 'gut über {{value}}',
    below: 'gut unter {{value}}',
    range: 'Modellspanne',
    favourable: 'Günstig',
  },
  curve: {
    temperature: 'Temperatur',
    waterTemperature: 'Wassertemperatur',
    dewPointSpread: 'Taupunktdifferenz',
    wind: 'Wind',
    gusts: 'Böen',
    precipitation: 'Niederschlag',
    cloudCover: 'Bewölkung',
    directSun: 'Direkte Sonne',
    frostGrowth: 'Reifbildung',
    snowOnTrees: 'Schnee auf den Bäumen',
    crossWind: 'Wind quer zum Kamm',
    humidityAloft: 'Feuchte in der Höhe',
    breakers: 'Höhe der Brecher',
    swellPeriod: 'Wellenperiode',
  },
  advice: {
    tip: 'Fototipp',
    needs: 'Was es braucht',
    notes: 'Gut zu wissen',
    up: '{{angle}} nach oben',
    down: '{{angle}} nach unten',
  },
  target: {
    sun: 'Zur Sonne',
    awayFromSun: 'Mit der Sonne im Rücken',
    acrossLight: 'Quer zum Licht',
    savedView: 'Deine gespeicherte Blickrichtung',
    subject: 'Zu deinem Motiv',
    summit: 'Zum Gipfel',
    ridge: 'Über den Kamm',
    valley: 'Über das Tal',
    water: 'Über das Wasser',
    sea: 'Aufs Meer',
    galacticCore: 'Zum galaktischen Zentrum',
    oval: 'Zum Polarlichtoval',
    overhead: 'Hoch über dir',
  },
  note: {
    arriveEarly: 'Sei 20 Minuten vor dem Zeitfenster bereit: Die Farbe kann früher kommen.',
    frontLit: 'Deine Blickrichtung hat die Sonne im Rücken.',
    sideLit: 'Deine Blickrichtung hat Seitenlicht.',
    backLit: 'Deine Blickrichtung hat Gegenlicht.',
    rime: 'Gefrierender Nebel dürfte auf der Windseite Raueis ansetzen.',
    fogReported: 'Ein Flugplatz in der Nähe meldet bereits Nebel.',
    tideNotIncluded: 'Die Gezeiten sind nicht eingerechnet: Sieh in den Tidenkalender.',
  },
  tip: {
    colourfulDawn:
      'Bau dein Bild im Dunkeln auf und belichte auf den Rotkanal. Die beste Farbe kommt vor der Sonne.',
    afterglow:
      'Bleib nach Sonnenuntergang, denn die höchsten Wolken leuchten zuletzt. Stell den Weißabgleich auf Tageslicht und schau auch hinter dich.',
    goldenLight:
      'Seitenlicht zeigt die Form des Geländes am besten. Schatte das Objektiv ab, oder verdecke die Sonne halb für einen Blendenstern bei f/16.',
    alpenglow: 'Nimm ein Tele und miss auf den beleuchteten Fels. Lass das Tal im blauen Schatten.',
    cloudInversion:
      'Greif mit dem Tele Inseln aus dem Nebel heraus. Ab 30 s Belichtung beginnt er zu fließen.',
    groundFog:
      'Stell dich knapp über den Nebel und fotografiere ins Licht. Belichte eine Blende mehr, sonst wird er grau.',
    steamFog:
      'Fotografiere den Dampf im Gegenlicht vor dunklem Ufer. Mit 1/125 s oder kürzer bleiben die Schwaden scharf.',
    reflectingWater:
      'Geh am windgeschützten Ufer tief hinunter. Dreh den Polfilter zurück, sonst löscht er die Spiegelung.',
    hoarfrost:
      'Arbeite an der Schattenkante, denn die Sonne schmilzt ihn in Minuten. Im Gegenlicht funkeln die Kristalle.',
    freshSnow:
      'Plane deine Schritte, bevor du ins Bild läufst. Ein bis zwei Blenden mehr halten den Schnee weiß.',
    lenticularClouds:
      'Sie stehen stundenlang still, also warte auf tiefes Licht. Beschwere das Stativ gegen Böen.',
    brockenSpectre:
      'Such von sicherem Stand die Ringe um den Kopf deines Schattens. Fokussiere von Hand und belichte etwas knapper.',
    rainbow:
      'Ein ganzer Bogen braucht etwa 19 mm am Vollformat. Dreh den Polfilter langsam: Er verstärkt den Bogen oder löscht ihn.',
    bigSurf:
      'Fotografiere mit dem Tele von erhöhtem Stand. 1/1000 s friert die Gischt ein, 1/4 s zeichnet ihre Linien.',
    milkyWay:
      'Beginne mit 20 mm, f/2,8, 15 s und ISO 3200. Fokussiere von Hand auf einen hellen Stern.',
    aurora:
      'Beginne mit Offenblende, 5 s und ISO 3200, und belichte kürzer, wenn es tanzt. Ein Testbild zeigt es vor dem Auge.',
  },
  needs: {
    colourfulDawn:
      'Mittelhohe oder hohe Wolken über dir und eine lange Wolkenlücke zur aufgehenden Sonne.',
    afterglow:
      'Mittelhohe oder hohe Wolken über dir und eine lange Wolkenlücke zur untergegangenen Sonne.',
    goldenLight: 'Eine tiefe Sonne über dem Horizont, klare Luft und keine Wolke davor.',
    alpenglow: 'Ein hoher, freier Gipfel, der zur Sonne zeigt, während das Tal im Schatten liegt.',
    cloudInversion: 'Kalte, feuchte Luft im Tal unter wärmerer Luft und ein Standort darüber.',
    groundFog:
      'Eine klare, ruhige Nacht, die feuchte Luft bis zum Taupunkt kühlt, am besten in einer Senke.',
    steamFog: 'Offenes Wasser, das viel wärmer ist als die Luft darüber, und wenig Wind.',
    reflectingWater: 'Eisfreies Wasser in der Nähe, fast kein Wind und kein Regen.',
    hoarfrost: 'Stundenlang feuchte Luft unter null und Frost, der bis zum Tageslicht hält.',
    freshSnow:
      'Neuschnee, den weder Wind noch Tauwetter von den Bäumen geholt hat, und dann Aufklaren.',
    lenticularClouds:
      'Starker, stetiger Wind quer zu einem Gebirgskamm, in stabiler Luft mit einer feuchten Schicht.',
    brockenSpectre:
      'Eine tiefe Sonne im Rücken und Wolken knapp unter einem steilen Abbruch vor dir.',
    rainbow: 'Regen vor dir und direkte Sonne im Rücken, tiefer als 42°.',
    bigSurf: 'Hohe, lange Dünung, die gerade auf eine offene Küste läuft.',
    milkyWay:
      'Das galaktische Zentrum über dem Horizont in einer klaren, mondlosen Nacht, fern von Städten.',
    aurora:
      'Genug geomagnetische Aktivität, damit das Polarlichtoval nahe rückt, und ein dunkler, klarer Himmel.',
  },
  windowLegend: 'Zeitfenster',
};
