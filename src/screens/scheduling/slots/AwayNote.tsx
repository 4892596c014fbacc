import TreePalm from 'lucide-react-native/icons/tree-palm';
import {useTranslation} from 'react-i18next';
import type {Away} from '../../../../domain/scheduling/availability';
import {Banner} from '../../../components/Banner';
import {useFormat} from '../../../hooks/useFormat';

interface AwayNoteProps {
  away: Away;
  /** The therapist's. */
  name: string;
}

export function AwayNote({away: {from, to, note}, name}: AwayNoteProps) {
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
      text={note ? t('timeOff.away.withNote', {dates, note}) : dates}
    />
  );
}
