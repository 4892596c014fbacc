import {useTranslation} from 'react-i18next';
import {hasUnsentChanges} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useOwnProfileQuery} from '../../../store/verification';
import type {ScreenProps} from '../../../types/routes';
import {ApplicantCard} from '../ApplicantCard';
import {DocumentRow} from '../DocumentRow';
import {useTrainingText} from '../useTrainingText';

/** The submission as the verifier has it, whatever the form holds by now. */
export function SentProfileScreen({navigation}: ScreenProps<'SentProfile'>) {
  const {t} = useTranslation();
  const trainingOf = useTrainingText();
  const query = useOwnProfileQuery();
  const hasEdits = query.data && hasUnsentChanges(query.data);

  return (
    <Screen
      title={t('profile.submitted.title')}
      footer={
        query.data && (
          <Button
            variant={hasEdits ? 'primary' : 'outline'}
            label={t(
              hasEdits
                ? 'profile.status.unsent.action'
                : 'profile.preview.edit',
            )}
            onPress={() => navigation.replace('ProfileEditor')}
          />
        )
      }>
      {hasEdits && (
        <Banner tone="warning" text={t('profile.submitted.unsent')} />
      )}
      <Loaded query={query}>
        {({submitted, ...profile}) =>
          submitted && (
            <>
              <ApplicantCard profile={{...profile, submitted}} />
              <Section title={t('profile.license.title')}>
                <Card>
                  <Fact
                    label={t('profile.license.country')}
                    value={t(`labels.countries.${submitted.licenseCountry}`)}
                  />
                  <Fact
                    label={t('profile.license.number')}
                    value={submitted.licenseNumber}
                  />
                  <Fact
                    label={t('background.training.name')}
                    value={trainingOf(submitted)}
                  />
                </Card>
                {submitted.documents.map(document => (
                  <DocumentRow
                    key={document.id}
                    therapistId={profile.id}
                    document={document}
                  />
                ))}
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
