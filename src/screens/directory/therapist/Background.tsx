import Compass from 'lucide-react-native/icons/compass';
import DoorOpen from 'lucide-react-native/icons/door-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../../../domain/core/language';
import type {Listing} from '../../../../domain/directory/listing';
import {PUBLIC_REGISTERS} from '../../../../domain/directory/registers';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {openAddress} from '../../../utils/openAddress';

interface BackgroundProps {
  listing: Listing;
  /** The one in which the reader wants their sessions. */
  language: Language;
}

/** How a therapist works, what they studied and what they speak. */
export const Background = memo(function Career({
  listing,
  language,
}: BackgroundProps) {
  const {t} = useTranslation();
  const {approaches, training, languages} = listing;
  const speaks = languages.includes(language);

  return (
    <RowGroup>
      {approaches?.map(approach => (
        <ListRow
          key={approach}
          icon={Compass}
          title={t(`approaches.${approach}.name`)}
          subtitle={t(`approaches.${approach}.line`)}
        />
      ))}
      {training?.map(({title, school, year}, index) => (
        <ListRow
          key={index}
          icon={GraduationCap}
          title={title}
          subtitle={`${school} · ${year}`}
        />
      ))}
      <ListRow
        icon={Languages}
        tone={speaks ? undefined : 'warning'}
        title={languages.map(code => t(`labels.languages.${code}`)).join(' · ')}
        subtitle={t(
          speaks
            ? 'directory.grounds.speaks'
            : `directory.grounds.lacks.${language}`,
        )}
      />
    </RowGroup>
  );
});

/** What to know before a first booking: what the session is like, and where to check the licence. */
export const BeforeBooking = memo(function Terms({
  listing,
}: {
  listing: Listing;
}) {
  const {t} = useTranslation();
  const {firstSession, licenseNumber} = listing;
  const register = PUBLIC_REGISTERS[listing.licenseCountry];

  return firstSession || licenseNumber ? (
    <RowGroup>
      {firstSession ? (
        <ListRow
          icon={DoorOpen}
          title={t('background.firstSession.title')}
          subtitle={firstSession}
        />
      ) : null}
      {licenseNumber ? (
        <ListRow
          icon={Landmark}
          title={`${t('directory.verified')} · ${licenseNumber}`}
          subtitle={
            register
              ? t('background.number.register', {name: register.name})
              : t('background.number.issuer')
          }
          onPress={register && (() => openAddress(register.url))}
        />
      ) : null}
    </RowGroup>
  ) : null;
});
