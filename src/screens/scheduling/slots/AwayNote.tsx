import TreePalm from 'lucide-react-native/icons/tree-palm';
import {useTranslation} from 'react-i18next';
import type {Away} from '../../../../domain/scheduling/availability';
import {Banner, type BannerProps} from '../../../components/Banner';
import {useFormat} from '../../../hooks/useFormat';

interface AwayNoteProps extends Pick<BannerProps, 'action'> {
  away: Away;
  /** The therapist's. */
  name: string;
}

export function AwayNote({
  away: {from, to, note},
  name,
  action,
}: AwayNoteProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dates = t(`timeOff.away.${from === to ? 'day' : 'days'}`, {
    name,
    from: format.date(from, 'short'),
    to: format.date(to, 'short'),
  });

  return (
    <Banner
      icon={TreePalm}
      action={action}
      text={note ? t('timeOff.away.withNote', {dates, note}) : dates}
    />
  );
}
