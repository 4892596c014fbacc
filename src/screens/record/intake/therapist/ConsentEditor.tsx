import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LANGUAGES} from '../../../../../domain/core/language';
import {
  CONSENT_MAX,
  consentLanguageFor,
  startingConsent,
  type IntakeOffer,
} from '../../../../../domain/record/intake/offer';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {SelectField} from '../../../../components/SelectField';
import {TextField} from '../../../../components/TextField';
import {useFormat} from '../../../../hooks/useFormat';
import {useLengthLimit} from '../../../../hooks/useLengthLimit';

interface ConsentEditorProps extends Pick<IntakeOffer, 'consent'> {
  onChange(consent: IntakeOffer['consent']): void;
}

/** A therapist's consent text in each language, starting from ours. */
export function ConsentEditor({consent, onChange}: ConsentEditorProps) {
  const {t} = useTranslation();
  const [language, setLanguage] = useState(useFormat().language);
  const [restoring, setRestoring] = useState(false);
  const {[language]: own, ...others} = consent;
  const text = own ?? startingConsent(language);
  const {counter, error} = useLengthLimit(text, CONSENT_MAX);
  const shownIn = consentLanguageFor({consent}, language);
  const write = (typed: string) => onChange({...others, [language]: typed});

  return (
    <>
      <Banner tone="warning" text={t('intakeOffer.notAdvice')} />
      <SelectField
        label={t('intakeOffer.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`labels.languages.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      {shownIn !== language && (
        <Banner
          text={t('intakeOffer.otherLanguage', {
            language: t(`labels.languages.${shownIn}`),
          })}
          action={{label: t('intakeOffer.useThis'), onPress: () => write(text)}}
        />
      )}
      <TextField
        multiline
        label={t('intakeOffer.text')}
        hint={counter ?? t('intakeOffer.textHint')}
        error={error}
        value={text}
        onChangeText={write}
        style={styles.text}
      />
      {text !== startingConsent(language) && (
        <Button
          variant="text"
          label={t('intakeOffer.restore')}
          onPress={() => setRestoring(true)}
        />
      )}
      <ConfirmSheet
        visible={restoring}
        title={t('intakeOffer.restore')}
        text={t('intakeOffer.restoreText')}
        confirm={{
          variant: 'danger',
          label: t('intakeOffer.restoreYes'),
          onPress() {
            setRestoring(false);
            if (Object.keys(others).length > 0) {
              write(startingConsent(language));
            } else {
              onChange({});
            }
          },
        }}
        onClose={() => setRestoring(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({text: {minHeight: 380}});
