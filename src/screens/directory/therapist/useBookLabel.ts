import {useTranslation} from 'react-i18next';
import {dayNumber} from '../../../../domain/core/time';
import {useFormat} from '../../../hooks/useFormat';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

/** `Reservar el viernes a las 16:00`. A weekday alone is used only while it can mean one date. */
export function useBookLabel(slot: number | undefined, now: number): string {
  const {t} = useTranslation();
  const format = useFormat();
  if (slot === undefined) {
    return t('directory.book.choose');
  }
  const ahead = dayNumber(format.dateOf(slot)) - dayNumber(format.dateOf(now));
  return t(`directory.book.${NEAR_DAYS[ahead] ?? 'onDay'}`, {
    day: format.date(slot, ahead < 7 ? 'weekday' : 'short'),
    time: format.time(slot),
  });
}
