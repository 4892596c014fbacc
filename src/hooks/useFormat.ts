import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {sessionEndOf, type SessionTime} from '../../domain/booking/booking';
import {
  formatDate,
  formatTime,
  isSameYear,
  zoneCity,
  type DateStyle,
} from '../../domain/core/formatTime';
import {languageOf} from '../../domain/core/language';
import {formatMoney, type Currency, type Price} from '../../domain/core/money';
import {dayNumber, localDate} from '../../domain/core/time';
import {serverNow} from '../services/core/clock';
import {useTimeZone} from './useTimeZone';

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Times and money in the viewer's zone and language. */
export function useFormat() {
  const {t, i18n} = useTranslation();
  const language = languageOf(i18n.language);
  const timeZone = useTimeZone();

  return useMemo(() => {
    const zone = t('common.zone', {city: zoneCity(timeZone, language)});
    const dateOf = (instant: number) => localDate(instant, timeZone);
    const time = (instant: number) => formatTime(instant, timeZone);
    const asDate = (when: number | string) =>
      typeof when === 'string' ? when : dateOf(when);
    /** Takes an instant or a calendar date. One in another year says so. */
    const date = (when: number | string, style: DateStyle) =>
      formatDate(asDate(when), style, language, dateOf(serverNow()));

    const nearDay = (when: number | string, now: number) => {
      const ahead = dayNumber(asDate(when)) - dayNumber(dateOf(now));
      const near = NEAR_DAYS[ahead + 1];
      return {ahead, name: near && t(`common.${near}`)};
    };

    /** `Hoy`, `Mañana`, `Lunes`, then `Jueves, 14 ene`. */
    const day = (when: number | string, now: number) => {
      const {ahead, name} = nearDay(when, now);
      if (name) {
        return name;
      }
      if (!isSameYear(asDate(when), dateOf(now))) {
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
      /** `Ayer`, then `14 ene`. */
      shortDay: (instant: number, now: number) =>
        nearDay(instant, now).name ?? date(instant, 'short'),
      dateRange: (from: string, to: string) =>
        `${date(from, isSameYear(from, to) ? 'withoutYear' : 'short')} – ${date(to, 'short')}`,
      time,
      /** An instant's parts, for a sentence to place. */
      moment: (instant: number, style: DateStyle = 'long') => ({
        date: date(instant, style),
        time: time(instant),
        zone,
      }),
      dateAndTime: (instant: number, style: DateStyle) =>
        `${date(instant, style)}, ${time(instant)}`,
      dayAndTime: (instant: number, now: number) =>
        `${day(instant, now)}, ${time(instant)}`,
      sessionTime: (session: SessionTime) =>
        `${time(session.startAt)}–${time(sessionEndOf(session))}`,
      money: (minor: number, currency: Currency) =>
        formatMoney(minor, currency, language),
      price: ({priceMinor, currency}: Price) =>
        priceMinor === 0
          ? t('booking.free')
          : formatMoney(priceMinor, currency, language),
    };
  }, [t, language, timeZone]);
}
