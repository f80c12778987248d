import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as SpeechModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import type { Language } from "@/domain/fields";

import type { RecognitionLocale } from "../speechRecognizer";

/** In order of preference. Google's on-device recognizer names Mandarin cmn-Hans-CN. */
const DEFAULT_LANGUAGE_TAGS: Record<Language, [string, ...string[]]> = {
  en: ["en-US", "en-GB"],
  zh: ["zh-CN", "cmn-Hans-CN"],
};

export function resolveNativeSpeechLocale(language: Language): Promise<RecognitionLocale> {
  return Platform.OS === "ios" ? resolveIosLocale(language) : resolveAndroidLocale(language);
}

/**
 * On iOS, supportsOnDeviceRecognition describes only the recognizer of the system locale, and
 * installedLocales repeats every supported locale. Any other locale may silently use Apple's servers.
 */
async function resolveIosLocale(language: Language): Promise<RecognitionLocale> {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const dialectRegionCode = languageRegionCode ?? regionCode;
  const systemTag = `${languageCode}-${dialectRegionCode}`;
  const { locales } = await SpeechModule.getSupportedLocales({});
  if (languageCode !== language || !locales.includes(systemTag)) {
    return { languageTag: DEFAULT_LANGUAGE_TAGS[language][0], isOnDevice: false };
  }
  // With British English in the region US, the system recognizer could be en-GB or en-US.
  const isSystemRecognizer = dialectRegionCode === regionCode;
  return {
    languageTag: systemTag,
    isOnDevice: isSystemRecognizer && SpeechModule.supportsOnDeviceRecognition(),
  };
}

async function resolveAndroidLocale(language: Language): Promise<RecognitionLocale> {
  const defaultTags = DEFAULT_LANGUAGE_TAGS[language];
  const userTags = getLocales()
    .filter((locale) => locale.languageCode === language)
    .map((locale) => `${language}-${locale.languageRegionCode}`);
  const installedTags = await listAndroidInstalledTags();
  const installedTag = [...userTags, ...defaultTags].find((tag) => installedTags.includes(tag));
  return { languageTag: installedTag ?? defaultTags[0], isOnDevice: installedTag !== undefined };
}

/** Empty before Android 13, where the library only asks the online recognizer to prefer offline. */
async function listAndroidInstalledTags(): Promise<string[]> {
  // getSupportedLocales creates the on-device recognizer, which throws natively if there is none.
  if (!SpeechModule.supportsOnDeviceRecognition()) return [];
  // Some vendors' recognizers reject the query.
  return SpeechModule.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales,
    () => []
  );
}
