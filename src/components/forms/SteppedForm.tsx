import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  sectionsOf,
  type FilledForm,
  type Form,
  type Question,
} from '../../../domain/core/forms/form';
import {Button} from '../Button';
import {Field} from '../Field';
import {PageTitle} from '../PageTitle';
import {Progress} from '../Progress';
import {Screen} from '../Screen';
import {Text} from '../Text';
import {useStepBack} from '../../hooks/useStepBack';
import {showFailure} from '../../utils/toast';
import {FormFields, type FormFieldsProps} from './FormFields';
import {useAnswerReader} from './useAnswerReader';

interface SteppedFormProps extends Pick<
  FormFieldsProps,
  'answers' | 'onChange'
> {
  form: Form;
  /** Held by the caller, whose draft keeps it with the answers. */
  step: number;
  onStep(step: number): void;
  /** Drawn above a step's questions. */
  renderAbove?(questions: Question[]): ReactNode;
  /** The last step, which shows what is about to be sent. */
  renderReview(filled: FilledForm): ReactNode;
  submitLabel: string;
  /** Why it cannot be submitted, whatever the answers. */
  problem?: string;
  /** It closes the screen, or draws something else in its place. */
  onSubmit(filled: FilledForm): Promise<unknown>;
}

/** A whole screen that asks a form one section at a time. */
export function SteppedForm({
  form,
  step: wanted,
  onStep,
  renderAbove,
  renderReview,
  submitLabel,
  problem,
  onSubmit,
  ...fields
}: SteppedFormProps) {
  const {t} = useTranslation();
  const read = useAnswerReader();
  const [triedStep, setTriedStep] = useState<number>();
  const [busy, setBusy] = useState(false);
  const sections = sectionsOf(form.questions);
  const step = Math.min(wanted, sections.length);
  const section = sections[step];
  const total = sections.length + 1;
  const {answers, errors} = read(form.questions, fields.answers);
  const wrongStep = sections.findIndex(({questions}) =>
    questions.some(({id}) => errors[id]),
  );
  const isHeldBack = wrongStep >= 0 && wrongStep <= step;
  const leave = useStepBack(
    step > 0 && !busy ? () => onStep(step - 1) : undefined,
  );

  function goOn() {
    if (isHeldBack) {
      setTriedStep(wrongStep);
      onStep(wrongStep);
    } else if (section) {
      onStep(step + 1);
    } else {
      setBusy(true);
      onSubmit({form, answers}).catch(failure => {
        showFailure(failure);
        setBusy(false);
      });
    }
  }

  return (
    <Screen
      // A new key scrolls to the top.
      key={step}
      title={form.title}
      footer={
        <>
          {isHeldBack && triedStep === step && <Field error="forms.check" />}
          {problem && !section ? <Field error={problem} /> : null}
          <Button
            label={section ? t('common.continue') : submitLabel}
            busy={busy}
            disabled={!section && !!problem}
            onPress={goOn}
          />
        </>
      }>
      <Progress
        label={t('forms.step', {number: step + 1, total})}
        done={step + 1}
        total={total}
      />
      <PageTitle>
        {section ? (section.title ?? form.title) : t('forms.review')}
      </PageTitle>
      {step === 0 && form.text ? <Text color="muted">{form.text}</Text> : null}
      {section ? (
        <>
          {renderAbove?.(section.questions)}
          <FormFields
            {...fields}
            marksOptional={form.questions.some(({required}) => required)}
            questions={section.questions.map(question => ({
              ...question,
              section: undefined,
            }))}
            tried={triedStep === step}
          />
        </>
      ) : (
        renderReview({form, answers})
      )}
      {step > 0 && (
        <Button variant="text" label={t('forms.later')} onPress={leave} />
      )}
    </Screen>
  );
}
