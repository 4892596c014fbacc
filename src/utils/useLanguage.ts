import {useTranslation} from 'react-i18next';
import {LANGUAGES, languageOf, type Language} from '../../domain/language';
import {useSavePreferencesMutation} from '../store/account';
import {useOptionalUser} from '../store/store';

/** The app's language. A change shows at once, and is saved to the account when there is one. */
export function useLanguage() {
  const {t, i18n} = useTranslation();
  const user = useOptionalUser();
  const [savePreferences] = useSavePreferencesMutation();

  return {
    value: languageOf(i18n.language),
    // Each is named in itself, for someone who cannot read the present one.
    options: LANGUAGES.map(value => ({
      value,
      label: t(`terms.languages.${value}`, {lng: value}),
    })),
    onChange(language: Language) {
      i18n.changeLanguage(language);
      if (user) {
        savePreferences({language});
      }
    },
  };
}
