import { LANGUAGES } from '@fellglow/core/api/ai';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceDefaults } from '@/store/settings';

export function deviceDefaults(): DeviceDefaults {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return { language, units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric' };
}

export function deviceZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
