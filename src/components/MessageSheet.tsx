import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface MessageSheetProps {
  title: string;
  text: string;
  onClose(): void;
}

/** Tells of something that needs no answer. */
export function MessageSheet({title, text, onClose}: MessageSheetProps) {
  const {t} = useTranslation();

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text>{text}</Text>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
