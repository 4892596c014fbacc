import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/ThemeContext';
import {tabOptions} from './navigators';
import {useUnreadThreadsQuery} from '../store/messages';
import {useUser} from '../hooks/useUser';
import {useSuspended} from '../hooks/useSuspended';

/** The Messages tab, with the number of unread threads as its badge. */
export function useMessagesTab(): BottomTabNavigationOptions {
  const {t} = useTranslation();
  const {colors, fonts} = useTheme();
  const count = useUnreadThreadsQuery(useUser().role).data?.length;
  const suspended = useSuspended();
  const plain = tabOptions(t('messages.title'), MessageCircle);

  return count && !suspended
    ? {
        ...plain,
        tabBarBadge: count,
        tabBarAccessibilityLabel: t('messages.unreadTab', {count}),
        tabBarBadgeStyle: {
          backgroundColor: colors.primary,
          color: colors.onPrimary,
          fontFamily: fonts.bold,
          fontSize: 12,
        },
      }
    : plain;
}
