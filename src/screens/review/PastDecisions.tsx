import {useTranslation} from 'react-i18next';
import {needsReason, type Review} from '../../../domain/verification/review';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Section} from '../../components/Section';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useFormat} from '../../utils/useFormat';

export function PastDecisions({decisions}: Pick<Review, 'decisions'>) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('review.decisions')}>
      {decisions.length === 0 && (
        <Text color="muted">{t('review.noDecisions')}</Text>
      )}
      {decisions.map(({revision, verdict, reason, verifierName, at}) => (
        <Card key={revision}>
          <Row wrap spread>
            <Tag
              tone={needsReason(verdict) ? 'warning' : 'success'}
              label={t(`review.${verdict}.past`)}
            />
            <Text
              variant="small"
              color="muted">{`${format.date(at, 'withYear')}, ${format.time(at)}`}</Text>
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
