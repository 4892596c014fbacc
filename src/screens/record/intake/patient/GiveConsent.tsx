import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answers} from '../../../../../domain/core/forms/form';
import {
  consentFormOf,
  type IntakeOffer,
} from '../../../../../domain/record/intake/offer';
import {submissionOf} from '../../../../../domain/record/intake/submission';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Field} from '../../../../components/Field';
import {PageTitle} from '../../../../components/PageTitle';
import {Screen} from '../../../../components/Screen';
import {Text} from '../../../../components/Text';
import {useLeaveGuard} from '../../../../components/useLeaveGuard';
import {useFormat} from '../../../../hooks/useFormat';
import {showFailure, showSuccess} from '../../../../utils/toast';
import {FormFields} from '../../../../components/forms/FormFields';
import {FormText} from '../../../../components/forms/FormText';
import {useAnswerReader} from '../../../../components/forms/useAnswerReader';
import {CopyNotice} from './CopyNotice';
import type {SentProps} from './WithSubmissions';

interface GiveConsentProps extends SentProps {
  offer: IntakeOffer;
  onGiven(): void;
}

export function GiveConsent({thread, sent, offer, onGiven}: GiveConsentProps) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const form = consentFormOf(offer, language);
  const [typed, setTyped] = useState<{answers: Answers; text?: string}>();
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  // A tick counts only for the text that was on screen.
  const hasChanged = typed !== undefined && typed.text !== form.text;
  const shown = {...typed?.answers, ...(hasChanged && {decision: []})};
  const {answers, problem} = useAnswerReader()(form.questions, shown);
  const guard = useLeaveGuard(answers.name !== undefined && !busy, typed, {
    restore: setTyped,
  });
  const name = thread.therapistName;

  async function accept() {
    setBusy(true);
    try {
      await sent.add(submissionOf('consent', {form, answers}, offer, language));
      showSuccess(t('intake.consent.thanks'));
      guard.leave();
      onGiven();
    } catch (failure) {
      showFailure(failure);
      setBusy(false);
    }
  }

  return (
    <Screen
      title={t('intake.consent.header')}
      footer={
        <>
          {hasChanged && (
            <Banner tone="warning" text={t('intake.consent.justChanged')} />
          )}
          {tried && problem ? (
            <Field error={t('intake.consent.incomplete')} />
          ) : null}
          <Button
            label={t('intake.consent.accept')}
            busy={busy}
            onPress={() => (problem ? setTried(true) : accept())}
          />
        </>
      }>
      <PageTitle>{form.title}</PageTitle>
      <Text color="muted">{t('intake.consent.intro', {name})}</Text>
      <Card>
        <FormText form={form} />
      </Card>
      <CopyNotice name={name} />
      <FormFields
        questions={form.questions}
        answers={shown}
        tried={tried}
        onChange={next => setTyped({answers: next, text: form.text})}
      />
      {guard.sheet}
    </Screen>
  );
}
