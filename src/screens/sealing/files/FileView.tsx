import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import {useSyncExternalStore, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isPhoto, type SealedFile} from '../../../../domain/core/files/file';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {useFileWords} from '../../../hooks/useFileWords';
import {useOnline} from '../../../hooks/useOnline';
import {useVault} from '../../../hooks/useVault';
import {FileLabel, frameStyles} from './FileLabel';
import {FileProgress} from './FileProgress';
import {useOpenElsewhere} from './useOpenElsewhere';

/** How far this file is on its way up, in per cent. Other files' progress draws nothing here. */
export function useUploadPercent({id}: SealedFile): number | undefined {
  const {watch, get} = useVault().files.uploading;
  const online = useOnline();

  return useSyncExternalStore(watch, () => {
    const upload = get();
    return online && upload?.id === id
      ? Math.floor(100 * upload.share)
      : undefined;
  });
}

interface FileViewProps {
  file: SealedFile;
  onOpen?(): void;
  /** Drawn at the bottom of its frame. */
  children?: ReactNode;
}

/** A file that opens with a tap: a photo on its own screen, and a PDF in the phone's viewer. */
export function FileView({file, onOpen, children}: FileViewProps) {
  const {t} = useTranslation();
  const {frame} = useStyles(frameStyles);
  const navigation = useNavigation();
  const name = useFileWords().name(file);
  const elsewhere = useOpenElsewhere(file);
  const uploaded = useUploadPercent(file);
  const isUploading = uploaded !== undefined && uploaded < 100;
  const isOpening = elsewhere.percent !== undefined;

  function open() {
    onOpen?.();
    if (isPhoto(file)) {
      navigation.navigate('Photo', {file});
    } else if (!isOpening) {
      elsewhere.view();
    }
  }

  return (
    <View testID="file" style={frame}>
      <Row gap={0}>
        <Touchable onPress={open} style={styles.label}>
          <FileLabel file={file} />
        </Touchable>
        {!isPhoto(file) && (
          <IconButton
            icon={isOpening ? X : Download}
            label={
              isOpening ? t('common.cancel') : t('files.saveNamed', {name})
            }
            onPress={isOpening ? elsewhere.stop : elsewhere.save}
          />
        )}
      </Row>
      {(isOpening || isUploading) && (
        <View style={[styles.progress, isPhoto(file) && styles.underPhoto]}>
          <FileProgress
            of={isOpening ? 'opening' : 'uploading'}
            percent={elsewhere.percent ?? uploaded}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  progress: {paddingHorizontal: 10, paddingBottom: 10},
  underPhoto: {paddingTop: 8},
});
