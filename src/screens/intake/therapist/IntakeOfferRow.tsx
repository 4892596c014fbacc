import {useNavigation} from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';

export function IntakeOfferRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={FilePen}
      title={t('intakeOffer.title')}
      subtitle={t('intakeOffer.summary')}
      onPress={() => navigation.navigate('IntakeOffer')}
    />
  );
}
