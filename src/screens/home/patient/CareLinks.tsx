import {useNavigation} from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../domain/messages/thread';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {useThreads} from '../../../hooks/useThreads';
import {SharingLink} from '../../safety/sharing/SharingLink';
import {TasksLink} from '../../record/tasks/patient/TasksLink';

/** The safety plan is on Home because it is best written before it is needed. */
export const CareLinks = memo(function Links() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {threads} = useThreads();

  return (
    <Section title={t('safetyPlan.onHome')}>
      <RowGroup>
        {threads
          .filter(({activity}) => activity?.tasks)
          .map(thread => (
            <TasksLink key={thread.id} thread={thread} />
          ))}
        <ListRow
          icon={LifeBuoy}
          title={t('safetyPlan.title')}
          subtitle={t('safetyPlan.summary')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
        {threads.some(isOpen) && <SharingLink about="all" />}
      </RowGroup>
    </Section>
  );
});
