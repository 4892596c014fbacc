import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useOnline} from '../../../hooks/useOnline';

interface StaleBannerProps {
  query: {error?: unknown; currentData?: unknown; refetch(): unknown};
}

/** Says that what is on screen could not be read again. Offline, the screen itself says so. */
export function StaleBanner({query}: StaleBannerProps) {
  const {t} = useTranslation();

  return useOnline() && query.error && query.currentData ? (
    <Banner
      tone="warning"
      text={t('desk.stale')}
      action={{label: t('desk.refresh'), onPress: query.refetch}}
    />
  ) : null;
}
