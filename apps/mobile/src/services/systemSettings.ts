export interface SystemLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Returns the user's locales, the most preferred first. */
  getLocales: () => readonly SystemLocale[];
}
