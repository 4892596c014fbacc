import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  hasOptions,
  typeOf,
  type Question,
} from '../../../domain/core/forms/form';
import {
  OWN_TYPES,
  QUESTION_LIMITS,
  optionsFrom,
  type QuestionProblem,
} from '../../../domain/core/forms/ownQuestions';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Layout';
import {SelectField} from '../SelectField';
import {Text} from '../Text';
import {TextField} from '../TextField';
import {Toggle} from '../Toggle';

export interface QuestionCardProps {
  question: Question;
  number: number;
  isLast: boolean;
  problem?: QuestionProblem;
  /** The switches that a question has. */
  flags: ('required' | 'private')[];
  onChange(changed: Partial<Question>): void;
  onMove(by: -1 | 1): void;
  onRemove(): void;
}

export function QuestionCard({
  question,
  number,
  isLast,
  problem,
  flags,
  onChange,
  onMove,
  onRemove,
}: QuestionCardProps) {
  const {t} = useTranslation();
  const title = t('forms.editor.question', {number});
  const error =
    problem && t(`forms.editor.problems.${problem}`, QUESTION_LIMITS);
  const isInText = problem?.startsWith('text');

  return (
    <Card role="group" aria-label={title}>
      <Row gap={0}>
        <Column grow>
          <Text variant="strong">{title}</Text>
        </Column>
        <IconButton
          icon={ArrowUp}
          label={t('forms.editor.up')}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('forms.editor.down')}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={Trash}
          color="muted"
          label={t('forms.editor.remove')}
          onPress={onRemove}
        />
      </Row>
      <TextField
        label={t('forms.editor.text')}
        error={isInText ? error : undefined}
        value={question.text}
        onChangeText={text => onChange({text})}
      />
      <SelectField
        label={t('forms.editor.type')}
        options={OWN_TYPES.map(value => ({
          value,
          label: t(`forms.editor.types.${value}`),
        }))}
        value={OWN_TYPES.find(type => type === typeOf(question))}
        onChange={type => onChange({type})}
      />
      {hasOptions(question) && (
        <TextField
          multiline
          label={t('forms.editor.options')}
          hint={t('forms.editor.optionsHint')}
          error={isInText ? undefined : error}
          value={question.options?.map(({label}) => label).join('\n') ?? ''}
          onChangeText={lines => onChange({options: optionsFrom(lines)})}
        />
      )}
      {flags.map(flag => (
        <Toggle
          key={flag}
          label={t(`forms.editor.${flag}`)}
          on={!!question[flag]}
          onChange={on => onChange({[flag]: on})}>
          <Text>{t(`forms.editor.${flag}`)}</Text>
        </Toggle>
      ))}
    </Card>
  );
}
