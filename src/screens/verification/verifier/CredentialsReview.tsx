import Landmark from 'lucide-react-native/icons/landmark';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Credentials} from '../../../../domain/verification/profile';
import type {Review} from '../../../../domain/verification/review';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {DocumentRow} from '../DocumentRow';
import {Column} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useTrainingText} from '../useTrainingText';
import {SameLicense} from './SameLicense';

const NAMED_REGISTERS = ['CO', 'ES', 'MX'] as const;

/** The licence, the training and their documents, with whatever differs from what was approved before. */
export const CredentialsReview = memo(function Credentials({
  profile: {id, submitted, approved},
  sameLicense,
}: Review) {
  const {t} = useTranslation();
  const trainingOf = useTrainingText();
  const countryOf = ({licenseCountry}: Credentials) =>
    t(`labels.countries.${licenseCountry}`);
  const facts: [string, (credentials: Credentials) => string][] = [
    [t('profile.about.name'), ({name}) => name],
    [t('profile.license.country'), countryOf],
    [t('profile.license.number'), ({licenseNumber}) => licenseNumber],
    [t('background.training.name'), trainingOf],
  ];
  const register =
    NAMED_REGISTERS.find(code => code === submitted.licenseCountry) ?? 'other';
  const lacks = ({documents}: Credentials, documentId: string) =>
    !documents.some(document => document.id === documentId);

  return (
    <>
      <Section title={t('review.license')}>
        <SameLicense sameLicense={sameLicense} />
        <Card>
          {facts.map(([label, read]) => (
            <Column key={label} gap={0}>
              <Text variant="small" color="muted">
                {label}
              </Text>
              <Text variant="strong" selectable>
                {read(submitted)}
              </Text>
              {approved && read(approved) !== read(submitted) && (
                <Text variant="label" tone="warning">
                  {t('review.before', {value: read(approved)})}
                </Text>
              )}
            </Column>
          ))}
        </Card>
        <Banner
          icon={Landmark}
          text={t(`review.registers.${register}`, {
            country: countryOf(submitted),
          })}
        />
      </Section>
      <Section title={t('profile.documents.title')}>
        {submitted.documents.map(document => (
          <DocumentRow
            key={document.id}
            therapistId={id}
            document={document}
            trailing={
              approved &&
              lacks(approved, document.id) && (
                <Tag tone="warning" label={t('review.added')} />
              )
            }
          />
        ))}
        {approved?.documents
          .filter(document => lacks(submitted, document.id))
          .map(document => (
            <DocumentRow
              key={document.id}
              therapistId={id}
              document={document}
              trailing={<Tag tone="neutral" label={t('review.removed')} />}
            />
          ))}
      </Section>
    </>
  );
});
