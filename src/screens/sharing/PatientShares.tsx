import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useKeys} from '../../store/store';
import {MoodChart} from '../journal/MoodChart';
import {EmergencyNumbers} from './EmergencyNumbers';
import {ReceivedDetails, SealedForOldKey} from './ReceivedDetails';
import {SharedWhen} from './SharedWhen';
import {useShared, type Pair} from './useShared';

/** On Patient detail: what the patient has chosen to give. */
export function PatientShares({pair}: {pair: Pair}) {
  const {t} = useTranslation();
  const {query, item: details} = useShared('emergencyDetails', pair);
  const {item: summary} = useShared('moodSummaries', pair);
  const name = pair.patientName;

  // The notes on the same screen ask for the recovery code.
  if (!useKeys().canRead) {
    return null;
  }
  return (
    <>
      {summary && (
        <Section title={t('sharing.moodSummaries.title')}>
          {summary.content ? (
            <MoodChart days={summary.content.days} />
          ) : (
            <SealedForOldKey name={name} />
          )}
          <SharedWhen item={summary} />
        </Section>
      )}
      <Section title={t('sharing.help.title')}>
        <Loaded query={query} skeletonRows={1}>
          {() =>
            details ? (
              <Card>
                <ReceivedDetails item={details} name={name} />
                {details.content && (
                  <EmergencyNumbers country={details.content.country} />
                )}
              </Card>
            ) : (
              <Text variant="small" color="muted">
                {t('sharing.help.notShared', {name})}
              </Text>
            )
          }
        </Loaded>
      </Section>
    </>
  );
}
