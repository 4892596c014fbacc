import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasOptions,
  isRiskAnswer,
  isShown,
  sectionsOf,
  typeOf,
  type Answer,
  type Answers,
  type Question,
} from '../../../domain/core/forms/form';
import {Column} from '../Layout';
import {Section} from '../Section';
import {OptionsField} from './OptionsField';
import {RatingField} from './RatingField';
import {RiskAnswerCard} from './RiskAnswerCard';
import {TimeField} from './TimeField';
import {TypedField} from './TypedField';
import {useAnswerReader} from './useAnswerReader';

export interface FormFieldsProps {
  questions: Question[];
  /** As they were typed. `useAnswerReader` gives what to keep. */
  answers: Answers;
  onChange(answers: Answers): void;
  /** Saving has been tried, so a missing answer is an error too. */
  tried?: boolean;
  /** Labels the questions that may be skipped. */
  marksOptional?: boolean;
}

/** A form's questions on one page. It needs no navigator, so it also works in a sheet. */
export function FormFields({
  questions,
  answers,
  onChange,
  tried = false,
  marksOptional,
}: FormFieldsProps) {
  const {t} = useTranslation();
  const reading = useAnswerReader()(questions, answers);

  function fieldFor(question: Question) {
    const {id, text, hint, required} = question;
    const field = {
      question,
      label: marksOptional && !required ? t('forms.optional', {text}) : text,
      hint: hint ?? (question.private ? t('forms.private') : undefined),
      error: tried || answers[id] ? reading.errors[id] : undefined,
      value: answers[id],
      onChange(value: Answer) {
        const next = {...answers, [id]: value};
        if (value.length === 0) {
          delete next[id];
        }
        onChange(next);
      },
    };
    const type = typeOf(question);
    if (type === 'rating' || type === 'time') {
      const Picked = type === 'rating' ? RatingField : TimeField;
      return <Picked key={id} {...field} />;
    }
    return hasOptions(question) ? (
      <Fragment key={id}>
        <OptionsField {...field} />
        <RiskAnswerCard isRisk={isRiskAnswer(question, answers[id])} />
      </Fragment>
    ) : (
      <TypedField
        key={id}
        {...field}
        read={reading.answers[id]}
        tried={tried}
      />
    );
  }

  const shown = questions.filter(question => isShown(question, answers));
  return sectionsOf(shown).map((section, at) => (
    <Column key={at} gap={16}>
      {section.title ? <Section title={section.title} /> : null}
      {section.questions.map(fieldFor)}
    </Column>
  ));
}
