import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';

export function PaymentsLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ReceiptText}
      title={t('payments.title')}
      subtitle={t('payments.linkText')}
      onPress={() => navigation.navigate('Payments')}
    />
  );
}
