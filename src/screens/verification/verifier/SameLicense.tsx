import {useTranslation} from 'react-i18next';
import type {Review} from '../../../../domain/verification/review';
import {Banner} from '../../../components/Banner';

/** A warning for each other account that claims this licence. */
export function SameLicense({sameLicense}: Pick<Review, 'sameLicense'>) {
  const {t} = useTranslation();

  return sameLicense.map(({id, name, status}) => (
    <Banner
      key={id}
      tone="warning"
      text={t('review.sameLicense', {
        name,
        status: t(`review.statuses.${status}`).toLowerCase(),
      })}
    />
  ));
}
