import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interval} from '../../../../domain/scheduling/intervals';
import {openMinutesSchema} from '../../../../domain/scheduling/weeklyHours';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {MinutesField} from './MinutesField';
import {MovedStarts} from './MovedStarts';

interface BlockSheetProps {
  title: string;
  block: Interval;
  others: Interval[];
  onDone(block: Interval): void;
  onRemove?(): void;
  onClose(): void;
}

export function BlockSheet({
  block,
  others,
  onDone,
  onRemove,
  ...sheet
}: BlockSheetProps) {
  const {t} = useTranslation();
  const [minutes, setMinutes] = useState(block);
  const error = openMinutesSchema.safeParse(minutes).error?.issues[0]?.message;

  return (
    <Sheet visible {...sheet}>
      <MinutesField
        value={minutes}
        onChange={setMinutes}
        hint={t('availability.gridHint')}
        error={error}
      />
      {!error && (
        <MovedStarts blocks={others} value={minutes} onChange={setMinutes} />
      )}
      <Button
        label={t('common.done')}
        disabled={!!error}
        onPress={() => onDone(minutes)}
      />
      {onRemove && (
        <Button
          variant="danger"
          label={t('availability.removeBlock')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
