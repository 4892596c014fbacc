import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {LANGUAGES, type Language} from '../../domain/core/language';
import {deviceLocale} from './deviceLocale';
import * as areas from './text';

type Areas = typeof areas;
type Spanish = {[Area in keyof Areas]: Areas[Area]['es']};
type RefusalsIn<Text> = Text extends {refusals: infer Words}
  ? keyof Words
  : never;

/** Each area's words under its name, and every area's refusals gathered under `refusals`. */
type Translation = Spanish & {
  refusals: Record<RefusalsIn<Spanish[keyof Spanish]>, string>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

function translationIn(language: Language) {
  const texts = Object.entries(areas).map(
    ([area, text]) => [area, text[language]] as const,
  );
  const refusals = texts.map(([, text]) =>
    'refusals' in text ? text.refusals : {},
  );
  return {
    ...Object.fromEntries(texts),
    refusals: Object.assign({}, ...refusals),
  };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: deviceLocale.language,
  fallbackLng: 'es',
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      {translation: translationIn(language)},
    ]),
  ),
  // React Native draws text as text.
  interpolation: {escapeValue: false},
});
