import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answers} from '../../../../../domain/core/forms/form';
import type {Exercise} from '../../../../../domain/record/tasks/task';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Column} from '../../../../components/Layout';
import {Text} from '../../../../components/Text';
import {FormFields} from '../../../../components/forms/FormFields';

/** A worksheet or a scale, which the therapist can try as the patient will see it. Nothing tried is kept. */
export function FormPreview({wordings}: Pick<Exercise, 'wordings'>) {
  const {t} = useTranslation();
  const [answers, setAnswers] = useState<Answers>();
  const {title, text, questions} = wordings[0].form;

  return (
    <Card>
      <Column gap={4}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {text ? (
          <Text variant="small" color="muted">
            {text}
          </Text>
        ) : null}
      </Column>
      {answers && (
        <FormFields
          questions={questions}
          answers={answers}
          onChange={setAnswers}
        />
      )}
      <Button
        variant="outline"
        label={t(
          answers ? 'assigning.hideQuestions' : 'assigning.seeQuestions',
        )}
        onPress={() => setAnswers(answers ? undefined : {})}
      />
    </Card>
  );
}
