import {useNavigation} from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {useThreads} from '../../../hooks/useThreads';
import {SharingLink} from '../../safety/sharing/SharingLink';

/** On Home, since a plan is best written before it is needed. */
export function SafetyLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasTherapist = useThreads().threads.some(isOpen);

  return (
    <Section title={t('safetyPlan.onHome')}>
      <RowGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('safetyPlan.title')}
          subtitle={t('safetyPlan.summary')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
        {hasTherapist && <SharingLink about="all" />}
      </RowGroup>
    </Section>
  );
}
