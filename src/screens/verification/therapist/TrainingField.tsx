import Plus from 'lucide-react-native/icons/plus';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MOST_TRAINING} from '../../../../domain/verification/form';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {TextField} from '../../../components/TextField';
import type {StepProps} from './steps';

const PARTS = ['title', 'school', 'year'] as const;

export function TrainingField({control}: StepProps) {
  const {t} = useTranslation();
  const {field, formState} = useController({control, name: 'training'});
  const entries = field.value;

  return (
    <Field
      label={t('background.training.label')}
      hint={t('background.training.hint')}>
      {entries.map((entry, index) => (
        <Card
          key={index}
          role="group"
          aria-label={t('background.training.entry', {number: index + 1})}>
          {PARTS.map(part => (
            <TextField
              key={part}
              label={t(`background.training.${part}`)}
              inputMode={part === 'year' ? 'numeric' : 'text'}
              value={entry[part]}
              onChangeText={text =>
                field.onChange(
                  entries.map((one, at) =>
                    at === index ? {...one, [part]: text} : one,
                  ),
                )
              }
              error={formState.errors.training?.[index]?.[part]?.message}
            />
          ))}
          <Button
            variant="text"
            label={t('background.training.remove')}
            onPress={() =>
              field.onChange(entries.filter((_, at) => at !== index))
            }
          />
        </Card>
      ))}
      {entries.length < MOST_TRAINING && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('background.training.add')}
          onPress={() =>
            field.onChange([...entries, {title: '', school: '', year: ''}])
          }
        />
      )}
    </Field>
  );
}
