import {useTranslation} from 'react-i18next';
import {dayNumber} from '../../../../domain/core/time';
import {useFormat} from '../../../hooks/useFormat';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

/** `Elegir hora · desde mañana`, then `Reservar el viernes a las 16:00`. A weekday alone is used only while it can mean one date. */
export function useBookLabel(
  chosen: number | undefined,
  slots: number[] | undefined,
  now: number,
): string {
  const {t} = useTranslation();
  const format = useFormat();
  const slot = chosen ?? slots?.find(start => start > now);
  if (slot === undefined) {
    return t('directory.seeHours');
  }
  const ahead = dayNumber(format.dateOf(slot)) - dayNumber(format.dateOf(now));
  return t(
    `directory.${chosen ? 'book' : 'choose'}.${NEAR_DAYS[ahead] ?? 'onDay'}`,
    {
      day: format.date(slot, ahead < 7 ? 'weekday' : 'short'),
      time: format.time(slot),
    },
  );
}
