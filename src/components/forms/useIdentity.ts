import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  textOf,
  type Answers,
  type Question,
} from '../../../domain/core/forms/form';
import {useAnswerReader} from './useAnswerReader';

export interface Identity {
  name: string;
  /** Empty when none was given. */
  documentNumber: string;
}

/** Asks whom a document is to name, starting from what is `known`. Spread `fields` on `FormFields`. */
export function useIdentity(known: Answers, {needsDocument = false} = {}) {
  const {t} = useTranslation();
  const readAnswers = useAnswerReader();
  const [answers = known, onChange] = useState<Answers>();
  const [tried, setTried] = useState(false);
  const questions: Question[] = [
    {
      id: 'fullName',
      text: t('documents.person.fullName'),
      type: 'line',
      required: true,
    },
    {
      id: 'documentNumber',
      text: t('documents.person.documentNumber'),
      type: 'document',
      required: needsDocument,
    },
  ];

  /** Undefined while a field has an error, which then shows. */
  function read(): Identity | undefined {
    setTried(true);
    const reading = readAnswers(questions, answers);
    return reading.problem
      ? undefined
      : {
          name: textOf(reading.answers.fullName),
          documentNumber: textOf(reading.answers.documentNumber),
        };
  }

  return {
    fields: {questions, answers, onChange, tried, marksOptional: true},
    read,
  };
}
