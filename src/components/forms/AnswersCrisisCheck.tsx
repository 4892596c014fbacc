import {textOf, typeOf} from '../../../domain/core/forms/form';
import {CrisisCheck} from '../crisis/CrisisCheck';
import type {FormFieldsProps} from './FormFields';

/** Goes beside any form that a patient fills in, and reads each answer that is in their own words. */
export function AnswersCrisisCheck({
  questions,
  answers,
}: Pick<FormFieldsProps, 'questions' | 'answers'>) {
  return questions
    .filter(question => ['text', 'line'].includes(typeOf(question)))
    .map(({id}) => <CrisisCheck key={id} text={textOf(answers[id])} />);
}
