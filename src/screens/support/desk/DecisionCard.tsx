import {useTranslation} from 'react-i18next';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Section} from '../../../components/Section';
import {useFormat} from '../../../hooks/useFormat';
import {CaseText} from './CaseText';

/** What was decided, by whom and why. */
export function DecisionCard({file}: {file: CaseFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {result, decidedBy, closedAt, note} = file;
  if (!result || !decidedBy || !closedAt) {
    return null;
  }
  const amounts =
    result.outcome === 'remedied'
      ? (['refund', 'cover'] as const)
          .filter(part => result[`${part}Minor`] > 0)
          .map(part => ({
            label: t(`decision.results.${part}`),
            value: format.money(result[`${part}Minor`], result.currency),
          }))
      : [];

  return (
    <Section title={t('decision.result')}>
      <Card>
        {amounts.map(amount => (
          <Fact key={amount.label} {...amount} />
        ))}
        <CaseText
          fromStaff
          byline={`${decidedBy.name} · ${format.dateAndTime(closedAt, 'medium')}`}
          text={note === '' ? t('decision.reasonErased') : note}
        />
      </Card>
    </Section>
  );
}
