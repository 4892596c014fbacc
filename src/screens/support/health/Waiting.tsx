import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {Queue, Status} from '../../../../domain/support/health/status';
import {troublesOf} from '../../../../domain/support/health/troubles';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {HEALTH_TONES} from './tones';
import {useHealthWords} from './useHealthWords';

const ICONS = {
  cases: Inbox,
  applicants: BadgeCheck,
  refunds: Undo2,
  mail: Mail,
  rates: ArrowLeftRight,
};

export function Waiting({status}: {status: Status}) {
  const {t} = useTranslation();
  const words = useHealthWords();
  const {at, refunds, ratesAgeDays} = status;
  const troubled = troublesOf(status).map(({kind}) => kind);

  const row = (kind: keyof typeof ICONS, subtitle: string, count?: number) => (
    <ListRow
      icon={ICONS[kind]}
      tone={troubled.includes(kind) ? HEALTH_TONES[kind] : undefined}
      title={t(`health.waiting.${kind}`)}
      subtitle={subtitle}
      trailing={
        count !== undefined && (
          <Text variant="heading" color={count > 0 ? 'text' : 'muted'}>
            {words.count(count)}
          </Text>
        )
      }
    />
  );
  const ageOf = ({oldestAt}: Queue) =>
    oldestAt === null
      ? t('health.waiting.none')
      : t('health.waiting.oldest', {ago: words.ago(at - oldestAt)});
  const owed = refunds.owed + refunds.failed;
  const refundsText = () =>
    refunds.failed > 0
      ? t('health.waiting.failed', {count: refunds.failed})
      : t('health.waiting.withProcessor');
  const ratesText = (count: number) =>
    count === 0
      ? t('health.waiting.ratesOfToday')
      : t('health.waiting.ratesAge', {count});

  return (
    <Section title={t('health.waiting.title')}>
      <RowGroup>
        {row('cases', ageOf(status.cases), status.cases.count)}
        {row('applicants', ageOf(status.applicants), status.applicants.count)}
        {row(
          'refunds',
          owed > 0 ? refundsText() : t('health.waiting.none'),
          owed,
        )}
        {row('mail', ageOf(status.mail), status.mail.count)}
        {row(
          'rates',
          ratesAgeDays === null
            ? t('health.waiting.noRates')
            : ratesText(ratesAgeDays),
        )}
      </RowGroup>
    </Section>
  );
}
