import Constants from 'expo-constants';

/** The `extra` field of app.config.ts, filled from the variables in .env.example at build time. */
export interface AppSettings {
  apiUrl?: string;
  sentryDsn?: string;
  appleClientId?: string;
  googleClientId?: string;
}

export function getAppSettings(): AppSettings {
  return Constants.expoConfig?.extra ?? {};
}
