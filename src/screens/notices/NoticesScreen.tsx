import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {ListScreen} from '../../components/ListScreen';
import {useNoticesQuery, useReadAllNoticesMutation} from '../../store/notices';
import {useUnreadNotices} from '../../hooks/useUnreadNotices';
import type {ScreenProps} from '../../types/routes';
import {showFailure} from '../../utils/toast';
import {useNow} from '../../hooks/useNow';
import {usePaging} from '../../hooks/usePaging';
import {NoticeCard} from './NoticeCard';
import {PermissionBanner} from './PermissionBanner';
import {useOpenNotice} from './useOpenNotice';

export function NoticesScreen({navigation}: ScreenProps<'Notices'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {count, pageOf} = usePaging();
  const inbox = useNoticesQuery({count});
  const {items, more} = pageOf(inbox);
  const newestUnread = useUnreadNotices()?.[0];
  const [readAll, reading] = useReadAllNoticesMutation();
  const {open} = useOpenNotice();

  return (
    <ListScreen
      title={t('notices.title')}
      onRefresh={inbox.refetch}
      items={items}
      renderRow={notice => (
        <NoticeCard notice={notice} now={now} onPress={() => open(notice)} />
      )}
      {...more}
      footer={
        newestUnread && (
          <Button
            variant="outline"
            icon={CheckCheck}
            label={t('notices.readAll')}
            busy={reading.isLoading}
            onPress={() =>
              readAll({upTo: newestUnread.createdAt})
                .unwrap()
                .catch(showFailure)
            }
          />
        )
      }>
      <PermissionBanner />
      <Loaded
        query={inbox}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notices.none')}
            text={t('notices.noneText')}>
            <Button
              variant="outline"
              label={t('notices.choose')}
              onPress={() => navigation.navigate('Settings')}
            />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
