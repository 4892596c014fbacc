import {useTranslation} from 'react-i18next';
import {LANGUAGES, languageOf, type Language} from '../../domain/core/language';
import {useOptionalUser} from './useUser';
import {useSavePreferences} from './usePreferences';

/** The app's language. A change shows at once, and is saved to the account when there is one. */
export function useLanguage() {
  const {t, i18n} = useTranslation();
  const user = useOptionalUser();
  const savePreferences = useSavePreferences();

  return {
    value: languageOf(i18n.language),
    // Each is named in itself, for someone who cannot read the present one.
    options: LANGUAGES.map(value => ({
      value,
      label: t(`labels.languages.${value}`, {lng: value}),
    })),
    onChange(language: Language) {
      i18n.changeLanguage(language);
      if (user) {
        savePreferences({language});
      }
    },
  };
}
