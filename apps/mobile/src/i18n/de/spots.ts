import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Aussichtspunkt',
    waterfall: 'Wasserfall',
    castle: 'Burg',
    bridge: 'Brücke',
    other: 'Sonstiges',
  },
  deleted: '„{{name}}“ gelöscht',
  viewAzimuth: 'Blickrichtung',
  sunrise: 'Sonnenaufgang',
  sunset: 'Sonnenuntergang',
  travelTime: 'Anreise',
  detail: {
    saved: 'Gespeichert',
    save: 'Spot speichern',
    firstLight: 'Erstes Licht',
    lastLight: 'Letztes Licht',
    sunAllDay: 'Den ganzen Tag Sonne',
    noDirectSun: 'Keine direkte Sonne',
    facts: 'Über diesen Ort',
  },
  tool: {
    shadows: 'Schatten',
    horizon: 'Horizont',
    diorama: 'Diorama',
    ar: 'AR-Himmel',
    alignment: 'Ausrichten',
  },
  subject: {
    title: 'Motiv',
    tall: '{{height}} hoch',
  },
  offline: {
    ready: 'Offline bereit',
    readyHint: 'Schatten, Horizont und Diorama brauchen keinen Empfang',
    loading: 'Gelände wird gespeichert',
    loadingHint: 'Damit die Werkzeuge ohne Empfang funktionieren',
    missing: 'Noch nicht offline bereit',
    missingHint: 'Gelände oder Gebäude fehlen teilweise. Tippe für einen neuen Versuch.',
  },
  action: {
    rawWeather: 'Wetter-Rohdaten',
    directions: 'Route',
    noMapsApp: 'Auf diesem Telefon wurde keine Karten-App gefunden.',
    addAlert: 'Alarm hinzufügen',
    share: 'Als GPX teilen',
    delete: 'Spot löschen',
  },
  edit: {
    title: 'Spot bearbeiten',
  },
};
