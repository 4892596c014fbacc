import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onDiscard(): unknown;
  onClose(): void;
}

export function DiscardSheet({onDiscard, ...sheet}: DiscardSheetProps) {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      {...sheet}
      title={t('keys.discardTitle')}
      text={t('keys.cannotUndo')}
      confirm={{
        variant: 'danger',
        label: t('keys.discard'),
        onPress() {
          sheet.onClose();
          onDiscard();
        },
      }}
    />
  );
}
