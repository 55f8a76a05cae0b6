import Constants from 'expo-constants';

/** Set by FELLGLOW_SERVER_URL at build time. The browser build defaults to the server it came from. */
export function serverAddress(): string {
  const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;
  return (configured || globalThis.location?.origin || '').replace(/\/+$/, '');
}
