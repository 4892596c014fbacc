import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {recoveryCodeOf} from '../../../domain/sealing/recoveryCode';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {showFailure} from '../../utils/toast';

export function CodeCard({secret}: {secret: Uint8Array}) {
  const {t} = useTranslation();
  const {shareFile} = useServices();
  const code = recoveryCodeOf(secret)
    .map((group, at) => group + (at % 2 ? '\n' : ' '))
    .join('')
    .trim();

  const saveFile = () =>
    shareFile({
      name: 'amaina.txt',
      mimeType: 'text/plain',
      text: `Amaina · ${t('keys.title')}\n\n${code}\n\n${t('keys.why')}\n`,
    }).catch(showFailure);

  return (
    <Card>
      <Text
        selectable
        centered
        variant="title"
        testID="recovery-code"
        style={styles.code}>
        {code}
      </Text>
      <Button
        variant="outline"
        icon={Download}
        label={t('keys.saveFile')}
        onPress={saveFile}
      />
      <Text variant="small" color="muted">
        {t('keys.keepSafe')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    lineHeight: 36,
  },
});
