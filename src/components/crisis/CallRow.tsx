import {useTranslation} from 'react-i18next';
import type {
  EmergencyNumber,
  SupportLine,
} from '../../../domain/safety/crisisLines/lines';
import type {LineNow} from '../../../domain/safety/crisisLines/openLines';
import {DialRow} from './DialRow';

/** A public number, with when and from where it answers. */
export function CallRow({entry}: {entry: EmergencyNumber | LineNow}) {
  const {t} = useTranslation();
  const {number, reach} = entry;
  const urgent = 'service' in entry;
  const name = urgent ? t(`crisis.services.${entry.service}`) : entry.name;
  const warning =
    [
      !urgent && entry.closed && t('crisis.closed'),
      !urgent && entry.unconfirmed && t('crisis.unconfirmed'),
    ]
      .filter(Boolean)
      .join(' · ') || undefined;

  const describeHours = ({hours}: SupportLine) =>
    Array.isArray(hours)
      ? hours.map(
          ({days, from, to}) => `${t(`crisis.days.${days}`)}, ${from}–${to}`,
        )
      : [t(hours ? 'crisis.always' : 'crisis.hoursUnknown')];
  const notes = [
    !urgent &&
      entry.menuOption &&
      t('crisis.menuOption', {option: entry.menuOption}),
    ...(urgent ? [] : describeHours(entry)),
    reach && t(`crisis.reach.${reach}`),
    number.includes('*') && t('crisis.starHint'),
  ].flatMap(note => note || []);

  return <DialRow {...{name, number, notes, warning, urgent}} />;
}
