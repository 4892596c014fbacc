import {useTranslation} from 'react-i18next';
import {needsReason, type Review} from '../../../../domain/verification/review';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';

/** What verifiers have decided on a profile and on its reports, the latest first. */
export function PastDecisions({
  decisions,
  pastReports,
}: Pick<Review, 'decisions' | 'pastReports'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const entries = [
    ...decisions.map(({verdict, ...decision}) => ({
      ...decision,
      label: t(`review.${verdict}.past`),
      tone: needsReason(verdict) ? ('warning' as const) : ('success' as const),
    })),
    ...pastReports.map(({outcome, reasons, ...resolution}) => ({
      ...resolution,
      label: t(`reports.past.${outcome}`, {count: reasons.length}),
      tone: 'neutral' as const,
      reason: [...new Set(reasons)]
        .map(reason => t(`reports.reasons.${reason}`))
        .join('\n'),
    })),
  ].sort((a, b) => b.at - a.at);

  return (
    <Section title={t('review.decisions')}>
      {entries.length === 0 && (
        <Text color="muted">{t('review.noDecisions')}</Text>
      )}
      {entries.map(({label, tone, reason, verifierName, at}, index) => (
        <Card key={index}>
          <Row wrap spread>
            <Tag tone={tone} label={label} />
            <Text variant="small" color="muted">
              {format.dateAndTime(at, 'withYear')}
            </Text>
          </Row>
          {reason ? <Text>{reason}</Text> : null}
          <Text variant="small" color="muted">
            {t('review.by', {name: verifierName})}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
