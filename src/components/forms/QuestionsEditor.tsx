import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {isBlank} from '../../../domain/core/text';
import type {Question} from '../../../domain/core/forms/form';
import {
  MOST_QUESTIONS,
  readQuestions,
} from '../../../domain/core/forms/ownQuestions';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';
import {Field} from '../Field';
import {Column} from '../Layout';
import {QuestionCard, type QuestionCardProps} from './QuestionCard';

interface QuestionsEditorProps extends Pick<QuestionCardProps, 'flags'> {
  /** As they were typed. `readQuestions` gives what to keep. */
  questions: Question[];
  onChange(questions: Question[]): void;
  /** Saving has been tried, so the problems show. */
  tried: boolean;
}

/** Where a therapist writes, orders and removes questions of their own. */
export function QuestionsEditor({
  questions,
  onChange,
  tried,
  flags,
}: QuestionsEditorProps) {
  const {t} = useTranslation();
  const [removing, setRemoving] = useState<Question>();
  const {problems} = readQuestions(questions);
  const without = (gone?: Question) =>
    questions.filter(({id}) => id !== gone?.id);

  function put(question: Question, at: number) {
    const others = without(question);
    onChange([...others.slice(0, at), question, ...others.slice(at)]);
  }

  return (
    <Column gap={12}>
      {questions.map((question, at) => (
        <QuestionCard
          key={question.id}
          question={question}
          number={at + 1}
          isLast={at === questions.length - 1}
          problem={tried ? problems[at] : undefined}
          flags={flags}
          onChange={changed => put({...question, ...changed}, at)}
          onMove={by => put(question, at + by)}
          onRemove={() =>
            isBlank(question.text) && !question.options
              ? onChange(without(question))
              : setRemoving(question)
          }
        />
      ))}
      {questions.length < MOST_QUESTIONS ? (
        <Button
          variant="outline"
          icon={Plus}
          label={t('forms.editor.add')}
          onPress={() =>
            put({id: uuid(), text: '', type: 'text'}, questions.length)
          }
        />
      ) : (
        <Field hint={t('forms.editor.full', {max: MOST_QUESTIONS})} />
      )}
      <ConfirmSheet
        visible={removing !== undefined}
        title={t('forms.editor.removeTitle')}
        text={removing?.text}
        confirm={{
          variant: 'danger',
          label: t('forms.editor.remove'),
          onPress() {
            onChange(without(removing));
            setRemoving(undefined);
          },
        }}
        onClose={() => setRemoving(undefined)}
      />
    </Column>
  );
}
