import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isEmptyDraft} from '../../../../../domain/sealing/drafts';
import {
  asksHowOften,
  type Assignment,
  type AssignmentProblem,
} from '../../../../../domain/record/tasks/assignment';
import {latestEndFrom} from '../../../../../domain/record/tasks/rounds';
import {MOST_TIMES, REPEATS} from '../../../../../domain/record/tasks/task';
import {Button} from '../../../../components/Button';
import {Chip} from '../../../../components/Chip';
import {Choice} from '../../../../components/Choice';
import {DateField} from '../../../../components/DateField';
import {Field} from '../../../../components/Field';
import {Row} from '../../../../components/Layout';
import {SelectField} from '../../../../components/SelectField';
import {DiscardSheet} from '../../../sealing/items/DiscardSheet';
import {FormPreview} from './FormPreview';
import {TextFields} from './TextFields';

const TIMES = Array.from({length: MOST_TIMES}, (_, at) => at + 1);

interface AssignmentFieldsProps {
  assignment: Assignment;
  /** The patient's. */
  name: string;
  today: string;
  endsOn: string;
  errors: Partial<Record<AssignmentProblem, string>>;
  onChange(changed: Partial<Assignment>): void;
  onDiscard(): void;
  /** Null while there is nothing to discard. */
  discardLabel: string | null;
}

export function AssignmentFields({
  assignment,
  name,
  today,
  endsOn,
  errors,
  onChange,
  onDiscard,
  discardLabel,
}: AssignmentFieldsProps) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const {kind, wordings, fields, file, repeat, times, keeps} = assignment;

  return (
    <>
      {wordings && <FormPreview wordings={wordings} />}
      <TextFields
        {...fields}
        kind={kind}
        file={file}
        noteLabel={wordings && t('assigning.note', {name})}
        errors={errors}
        onChange={({title, text, ...rest}) =>
          onChange({...rest, fields: {title, text}})
        }
      />
      <Field label={t('assigning.repeat')}>
        <Row wrap role="radiogroup" aria-label={t('assigning.repeat')}>
          {REPEATS.map(value => (
            <Chip
              key={value}
              role="radio"
              label={t(`assigning.repeats.${value}`)}
              selected={value === repeat}
              onPress={() =>
                value !== repeat && onChange({repeat: value, endsOn: undefined})
              }
            />
          ))}
        </Row>
      </Field>
      {asksHowOften(assignment) && (
        <SelectField
          label={t(
            repeat === 'once' ? 'assigning.times' : 'assigning.timesAWeek',
          )}
          options={TIMES.map(count => ({
            value: count,
            label: t('assigning.count', {count}),
          }))}
          value={times}
          onChange={count => onChange({times: count})}
        />
      )}
      <DateField
        label={t(repeat === 'once' ? 'assigning.due' : 'assigning.lastDay')}
        error={errors.endsOn}
        value={endsOn}
        min={today}
        max={latestEndFrom(today)}
        onChange={date => onChange({endsOn: date})}
      />
      {keeps !== undefined && (
        <Choice
          role="checkbox"
          label={t('assigning.keep')}
          selected={keeps}
          onPress={() => onChange({keeps: !keeps})}
        />
      )}
      {discardLabel ? (
        <Button
          variant="text"
          label={discardLabel}
          onPress={() =>
            isEmptyDraft(assignment) ? onDiscard() : setAsking(true)
          }
        />
      ) : null}
      <DiscardSheet
        visible={asking}
        onDiscard={onDiscard}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
