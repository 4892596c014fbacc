import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../../domain/directory/listing';
import {IconLine} from '../../../components/IconLine';
import {Experience} from './Experience';

interface CredentialLinesProps {
  listing: Listing;
  /** The licence's, where there is room for it. */
  number?: string | null;
}

/** The two lines under a therapist's name. */
export const CredentialLines = memo(function Credentials({
  listing,
  number,
}: CredentialLinesProps) {
  const {t} = useTranslation();
  const country = t(`labels.countries.${listing.licenseCountry}`);

  return (
    <>
      <Experience {...listing} />
      <IconLine icon={BadgeCheck} variant="small" color="primary">
        {number
          ? `${country} · ${t('directory.profile.license', {number})}`
          : `${t('directory.verified')} · ${country}`}
      </IconLine>
    </>
  );
});
