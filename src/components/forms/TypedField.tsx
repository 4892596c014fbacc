import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {maxLengthOf, wordAnswer} from '../../../domain/core/forms/answers';
import {
  textOf,
  typeOf,
  type Answer,
  type QuestionType,
} from '../../../domain/core/forms/form';
import {TextField} from '../TextField';
import {useTheme} from '../../context/ThemeContext';
import {useFormat} from '../../hooks/useFormat';
import {useLengthLimit} from '../../hooks/useLengthLimit';
import type {AnswerFieldProps} from './OptionsField';

const DATE_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
} as const;

const INPUTS: Partial<Record<QuestionType, TextInputProps>> = {
  text: {multiline: true},
  number: {inputMode: 'decimal'},
  date: DATE_INPUT,
  birthDate: DATE_INPUT,
  phone: {inputMode: 'tel'},
  document: {autoCapitalize: 'characters', autoCorrect: false},
};

interface TypedFieldProps extends AnswerFieldProps {
  /** What would be kept of it. */
  read: Answer | undefined;
  tried: boolean;
}

/** Says how it understood a date or a phone number, and finds no fault in one that is still being typed. */
export function TypedField({
  question,
  value,
  read,
  tried,
  onChange,
  label,
  hint,
  error,
}: TypedFieldProps) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const {language} = useFormat();
  const [typing, setTyping] = useState(false);
  const type = typeOf(question);
  const text = textOf(value);
  const limit = useLengthLimit(text, maxLengthOf(question));
  const isDate = INPUTS[type] === DATE_INPUT;
  const understood =
    read && (isDate || type === 'phone')
      ? t('forms.understood', {answer: wordAnswer(question, read, language)})
      : undefined;

  return (
    <TextField
      autoComplete="off"
      {...INPUTS[type]}
      style={type === 'text' && {minHeight: roomForText(94)}}
      label={label}
      placeholder={isDate ? t('forms.dateExample') : question.placeholder}
      hint={limit.counter ?? understood ?? hint}
      error={limit.error ?? (typing && !tried ? undefined : error)}
      value={text}
      onChangeText={typed => {
        setTyping(true);
        onChange(typed);
      }}
      onBlur={() => setTyping(false)}
    />
  );
}
