import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {useWaysToTherapist} from '../../directory/matching/FindTherapist';
import {PaymentsLink} from '../../payments/PaymentsLink';

interface MoreLinksProps {
  hasBooked: boolean;
  /** Anyone else has the ways to a therapist at the top of Home. */
  isInCare: boolean;
}

export const MoreLinks = memo(function Links({
  hasBooked,
  isInCare,
}: MoreLinksProps) {
  const {t} = useTranslation();
  const ways = useWaysToTherapist();

  return (
    <Section title={t('home.more')}>
      <RowGroup>
        {hasBooked && <PaymentsLink />}
        {isInCare && ways.map((way, at) => <ListRow key={at} {...way} />)}
      </RowGroup>
    </Section>
  );
});
