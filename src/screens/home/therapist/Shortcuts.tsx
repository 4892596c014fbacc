import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionTiles} from '../../../components/ActionTiles';

export const Shortcuts = memo(function Tiles() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionTiles
      actions={[
        {
          icon: Clock,
          label: t('availability.title'),
          onPress: () => navigation.navigate('Availability'),
        },
        {
          icon: Repeat,
          label: t('plans.list'),
          onPress: () => navigation.navigate('CarePlans'),
        },
        {
          icon: Wallet,
          label: t('dashboard.earnings'),
          onPress: () => navigation.navigate('Earnings'),
        },
        {
          icon: Eye,
          label: t('dashboard.viewProfile'),
          onPress: () => navigation.navigate('ProfilePreview'),
        },
      ]}
    />
  );
});
