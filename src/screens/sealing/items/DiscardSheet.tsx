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
      title={t('sealing.discardTitle')}
      text={t('sealing.cannotUndo')}
      confirm={{
        variant: 'danger',
        label: t('sealing.discard'),
        onPress() {
          sheet.onClose();
          onDiscard();
        },
      }}
    />
  );
}
