import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Texts are plain. The html template escapes them where they enter a page.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components take `t` from useTranslation. */
export const t = i18n.t;
