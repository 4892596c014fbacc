import CloudSun from 'lucide-react-native/icons/cloud-sun';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {CrisisCard} from '../../components/crisis/CrisisCard';

export function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();

  return (
    <Screen
      title="Amaina"
      onBack={onRetry}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon={CloudSun}
        title={t('crash.title')}
        text={t('crash.text')}
      />
      <CrisisCard />
    </Screen>
  );
}
