import {useNavigation} from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {SharingLink} from '../../safety/sharing/SharingLink';

/** On Home, since a plan is best written before it is needed. */
export function SafetyLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('safetyPlan.onHome')}>
      <ListRow
        icon={LifeBuoy}
        title={t('safetyPlan.title')}
        subtitle={t('safetyPlan.summary')}
        onPress={() => navigation.navigate('SafetyPlan')}
      />
      <SharingLink about="all" />
    </Section>
  );
}
