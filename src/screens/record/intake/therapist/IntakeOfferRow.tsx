import {useNavigation} from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';

export const IntakeOfferRow = memo(function IntakeOffer() {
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
});
