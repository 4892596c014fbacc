import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {recoveryCodeOf} from '../../../../domain/sealing/recoveryCode';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {showFailure} from '../../../utils/toast';

interface CodeCardProps {
  secret: Uint8Array;
  /** An earlier key's, so that its file does not replace the current one. */
  number?: number;
}

export function CodeCard({secret, number}: CodeCardProps) {
  const {t} = useTranslation();
  const {shareFile} = useServices();
  const title = number
    ? t('sealing.earlier.name', {number})
    : t('sealing.title');
  const code = recoveryCodeOf(secret)
    .map((group, at) => group + (at % 2 ? '\n' : ' '))
    .join('')
    .trim();

  const saveFile = () =>
    shareFile({
      name: number ? `amaina-${number}.txt` : 'amaina.txt',
      mimeType: 'text/plain',
      text: `Amaina · ${title}\n\n${code}\n\n${t('sealing.why')}\n`,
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
        label={t('sealing.saveFile')}
        onPress={saveFile}
      />
      <Text variant="small" color="muted">
        {t('sealing.keepSafe')}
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
