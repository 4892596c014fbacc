import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useServices} from '../../context/ServicesContext';
import type {Obstacle, CaptureSource} from '../../services/call/localMedia';
import {showFailure} from '../../utils/toast';

interface DeviceHelpProps {
  source: CaptureSource;
  obstacle: Obstacle;
  onRetry(): unknown;
}

/** Says why the microphone or camera did not open, and how to put it right. */
export function DeviceHelp({source, obstacle, onRetry}: DeviceHelpProps) {
  const {t} = useTranslation();
  const {callDevice} = useServices();

  return (
    <Card>
      <EmptyState
        icon={source === 'camera' ? VideoOff : MicOff}
        tone="warning"
        title={t(`call.${obstacle}.${source}.title`)}
        text={t(`call.${obstacle}.${source}.text`)}
      />
      {obstacle === 'denied' && (
        <Button
          variant="outline"
          label={t('call.openSettings')}
          onPress={() => callDevice.openSettings().catch(showFailure)}
        />
      )}
      <Button variant="text" label={t('call.checkAgain')} onPress={onRetry} />
    </Card>
  );
}
