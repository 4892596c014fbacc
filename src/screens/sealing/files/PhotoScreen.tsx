import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Refusal} from '../../../../domain/refusal';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {useFileWords} from '../../../hooks/useFileWords';
import {refusalCodeOf} from '../../../services/core/backend';
import type {ScreenProps} from '../../../types/routes';
import {describeFailure} from '../../../utils/toast';
import {FileProgress} from './FileProgress';
import {useOpenElsewhere} from './useOpenElsewhere';
import {usePhoto} from './usePhoto';
import {ZoomablePhoto} from './ZoomablePhoto';

export function PhotoScreen({route}: ScreenProps<'Photo'>) {
  const {file} = route.params;
  const {t} = useTranslation();
  const name = useFileWords().name(file);
  const photo = usePhoto(file);
  const elsewhere = useOpenElsewhere(file);
  const [damage, setDamage] = useState<Refusal>();
  const failure = damage ?? photo.failure;
  const uri = failure ? undefined : photo.uri;
  const isFinal = ['fileGone', 'fileDamaged'].includes(refusalCodeOf(failure));

  return (
    <Screen
      title={name}
      scroll={false}
      footer={
        uri && (
          <Button
            variant="outline"
            icon={Download}
            label={t('files.save')}
            busy={elsewhere.percent !== undefined}
            onPress={elsewhere.save}
          />
        )
      }>
      {uri ? (
        <ZoomablePhoto
          uri={uri}
          label={name}
          onError={() => setDamage(new Refusal('fileDamaged'))}
        />
      ) : (
        <Column grow style={styles.waiting}>
          {failure ? (
            <EmptyState
              icon={ImageOff}
              tone="neutral"
              title={t('files.notShown')}
              text={describeFailure(failure)}>
              {!isFinal && (
                <Button label={t('common.retry')} onPress={photo.retry} />
              )}
            </EmptyState>
          ) : (
            <FileProgress of="opening" percent={photo.percent} />
          )}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: {justifyContent: 'center', padding: 24},
});
