import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {endOf} from '../../domain/booking/booking';
import {
  formatDate,
  formatTime,
  zoneCity,
  type DateStyle,
} from '../../domain/core/formatTime';
import {languageOf} from '../../domain/core/language';
import {formatMoney, type Currency} from '../../domain/core/money';
import {dayNumber, localDate} from '../../domain/core/time';
import {useTimeZone} from './useTimeZone';

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const DAYS_WITHOUT_YEAR = 180;

/** Times and money in the viewer's zone and language. */
export function useFormat() {
  const {t, i18n} = useTranslation();
  const language = languageOf(i18n.language);
  const timeZone = useTimeZone();

  return useMemo(() => {
    const zone = t('common.zone', {city: zoneCity(timeZone, language)});
    const dateOf = (instant: number) => localDate(instant, timeZone);
    const time = (instant: number) => formatTime(instant, timeZone);
    /** Takes an instant or a calendar date. */
    const date = (when: number | string, style: DateStyle) =>
      formatDate(
        typeof when === 'string' ? when : dateOf(when),
        style,
        language,
      );

    /** `Hoy`, `Mañana`, `Lunes`, then `Jueves, 14 ene`. */
    const day = (when: number | string, now: number) => {
      const ahead =
        dayNumber(typeof when === 'string' ? when : dateOf(when)) -
        dayNumber(dateOf(now));
      const near = NEAR_DAYS[ahead + 1];
      if (near) {
        return t(`common.${near}`);
      }
      if (Math.abs(ahead) > DAYS_WITHOUT_YEAR) {
        return date(when, 'withYear');
      }
      return capitalize(
        date(when, ahead > 0 && ahead < 7 ? 'weekday' : 'medium'),
      );
    };

    return {
      language,
      timeZone,
      /** `hora de Bogotá` */
      zone,
      dateOf,
      date,
      day,
      time,
      /** An instant's parts, for a sentence to place. */
      moment: (instant: number, style: DateStyle = 'long') => ({
        date: date(instant, style),
        time: time(instant),
        zone,
      }),
      dayAndTime: (instant: number, now: number) =>
        `${day(instant, now)}, ${time(instant)}`,
      sessionTime: (startAt: number) =>
        `${time(startAt)}–${time(endOf(startAt))}`,
      money: (minor: number, currency: Currency) =>
        formatMoney(minor, currency, language),
    };
  }, [t, language, timeZone]);
}
