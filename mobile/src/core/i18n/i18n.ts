import "../../platform/pluralRules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as namespaces from "./namespaces";

export const LANGUAGES = ["nl", "en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  nl: "Nederlands",
  en: "English",
  de: "Deutsch",
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const FALLBACK_LANGUAGE = "en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };
  }
}

function findLanguage(languageCode: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode);
}

function getDeviceLanguage(): Language {
  const preferredLanguages = getLocales().map((locale) => findLanguage(locale.languageCode));
  return preferredLanguages.find(Boolean) ?? FALLBACK_LANGUAGE;
}

function getResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, namespace]) => [name, namespace[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: "common",
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, getResources(language)])),
  initAsync: false,
  // React escapes rendered text.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return findLanguage(i18n.language) ?? FALLBACK_LANGUAGE;
}
