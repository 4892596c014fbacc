import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {RiskRow} from './RiskRow';
import {useRiskMarks} from './useRisk';

/** On a therapist's Home, until each is reviewed in its thread. */
export function PendingRisks({now}: {now: number}) {
  const {t} = useTranslation();
  const marks = useRiskMarks();

  return marks.length > 0 ? (
    <Section title={t('risk.pending')}>
      {marks.map(mark => (
        <RiskRow
          key={mark.id}
          mark={mark}
          title={t('risk.read', {name: mark.patientName})}
          now={now}
        />
      ))}
      <Text variant="caption" color="muted">
        {t('risk.limits')}
      </Text>
    </Section>
  ) : null;
}
