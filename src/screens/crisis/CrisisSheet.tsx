import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {CrisisNumbers} from './CrisisCard';

interface CrisisSheetProps {
  visible: boolean;
  text: string;
  onClose(): void;
}

/** The Crisis card over a screen, which keeps whatever was being written there. */
export function CrisisSheet({text, ...sheet}: CrisisSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Sheet title={t('crisis.title')} {...sheet}>
      <Text variant="small">{text}</Text>
      <CrisisNumbers
        onMore={() => {
          sheet.onClose();
          navigation.navigate('Crisis');
        }}
      />
    </Sheet>
  );
}
