import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Eye from 'lucide-react-native/icons/eye';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parsePrice} from '../../../../domain/directory/price';
import type {ProfileForm} from '../../../../domain/verification/form';
import {
  listingOf,
  submittedProfileOf,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import type {Step, StepProps} from './steps';

interface SummaryStepProps extends StepProps {
  profile: TherapistProfile;
  onOpen(step: Step): void;
}

export function SummaryStep({control, profile, onOpen}: SummaryStepProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const form = useWatch({control}) as ProfileForm;
  const {id, documents, approved, rejectReason} = profile;
  const priceMinor = parsePrice(form.price, form.currency);
  const submission = submittedProfileOf(form, documents);
  const part = (step: Step, ...facts: (string | null)[]) => ({
    title: t(`profile.${step}.title`),
    subtitle: facts.filter(Boolean).join('\n'),
    onPress: () => onOpen(step),
  });

  return (
    <>
      {rejectReason ? (
        <Banner
          tone="warning"
          text={t('profile.reason', {reason: rejectReason})}
        />
      ) : null}
      <Column gap={12}>
        <ListRow
          leading={<Avatar name={form.name} photo={form.photo} size={44} />}
          {...part('about', form.name)}
        />
        <ListRow
          icon={HeartHandshake}
          {...part(
            'focus',
            form.specialties
              .map(code => t(`labels.specialties.${code}`))
              .join(', '),
            form.languages
              .map(code => t(`labels.languages.${code}`))
              .join(', '),
            form.approaches
              .map(code => t(`approaches.${code}.name`))
              .join(', '),
          )}
        />
        <ListRow
          icon={Banknote}
          {...part(
            'price',
            priceMinor ? format.money(priceMinor, form.currency) : form.price,
          )}
        />
        <ListRow
          icon={IdCard}
          {...part(
            'license',
            form.licenseCountry && t(`labels.countries.${form.licenseCountry}`),
            form.licenseNumber,
            t(`background.number.${form.showsLicense ? 'shown' : 'hidden'}`),
            ...form.training.map(({title}) => title),
            t('profile.documents.count', {count: documents.length}),
          )}
        />
      </Column>
      {approved && <Banner text={t('profile.summary.whatNeedsReview')} />}
      {submission && (
        <Button
          variant="outline"
          icon={Eye}
          label={t('profile.preview.title')}
          onPress={() =>
            navigation.navigate('ProfilePreview', {
              draft: listingOf(id, submission),
            })
          }
        />
      )}
    </>
  );
}
