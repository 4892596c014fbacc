import {useTranslation} from 'react-i18next';
import type {Interval} from '../../../../domain/scheduling/intervals';
import {movedStartsOf} from '../../../../domain/scheduling/movedStarts';
import {
  formatMinute,
  formatMinutes,
} from '../../../../domain/scheduling/weeklyHours';
import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';

interface MovedStartsProps {
  /** The day's other hours. */
  blocks: Interval[];
  value: Interval;
  onChange(minutes: Interval): void;
}

/** Says when new hours would move a day's usual starts, and offers some that would not. */
export function MovedStarts({blocks, value, onChange}: MovedStartsProps) {
  const {t} = useTranslation();
  const moved = movedStartsOf(blocks, value);
  if (!moved) {
    return null;
  }

  return (
    <>
      <Banner
        tone="warning"
        text={t('availability.movesStarts', {
          from: formatMinute(moved.from),
          to: formatMinute(moved.to),
        })}
      />
      {moved.instead.length > 0 && (
        <Field label={t('availability.keepStarts')}>
          <Row wrap>
            {moved.instead.map(minutes => (
              <Chip
                key={formatMinutes(minutes)}
                role="button"
                label={formatMinutes(minutes)}
                onPress={() => onChange(minutes)}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
