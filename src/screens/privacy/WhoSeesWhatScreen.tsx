import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {isStaff, type Role} from '../../../domain/core/role';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useUser} from '../../hooks/useUser';
import {SettingLabel} from '../settings/SettingRow';
import {SettingsCard} from '../settings/SettingsCard';

const ICONS = {
  journal: BookOpen,
  ownNotes: BookOpen,
  theirNotes: BookOpen,
  safetyPlan: LifeBuoy,
  yourIntake: ClipboardList,
  theirIntake: ClipboardList,
  yourTasks: ClipboardList,
  theirTasks: ClipboardList,
  youShare: Share2,
  theyShare: Share2,
  history: Sparkles,
  messages: MessageCircle,
  yourRisk: TriangleAlert,
  theirRisk: TriangleAlert,
  video: Video,
  account: User,
  questionnaire: ClipboardList,
  bookings: Calendar,
  card: CreditCard,
  assistant: Sparkles,
  help: Inbox,
  patientReports: Flag,
  therapistReports: Flag,
  profile: BadgeCheck,
  earnings: CreditCard,
  calendar: Calendar,
  applications: BadgeCheck,
  decisions: ClipboardList,
  deskCases: LifeBuoy,
  deskNever: KeyRound,
  deskLog: ClipboardList,
  traces: Clock,
  code: KeyRound,
  firstUse: Users,
} satisfies Record<string, LucideIcon>;

type Group =
  | 'onlyYou'
  | 'yourTherapist'
  | 'yourPatient'
  | 'amaina'
  | 'youReview'
  | 'limits';
type Page = [Group, (keyof typeof ICONS)[]][];

const PAGES: Record<Role, Page> = {
  patient: [
    ['onlyYou', ['journal', 'safetyPlan', 'history']],
    [
      'yourTherapist',
      [
        'messages',
        'yourRisk',
        'video',
        'yourIntake',
        'yourTasks',
        'youShare',
        'theirNotes',
      ],
    ],
    [
      'amaina',
      [
        'account',
        'questionnaire',
        'bookings',
        'card',
        'assistant',
        'help',
        'patientReports',
      ],
    ],
    ['limits', ['traces', 'code', 'firstUse']],
  ],
  therapist: [
    ['onlyYou', ['ownNotes']],
    [
      'yourPatient',
      [
        'messages',
        'theirRisk',
        'video',
        'theirIntake',
        'theirTasks',
        'theyShare',
      ],
    ],
    [
      'amaina',
      [
        'account',
        'profile',
        'earnings',
        'calendar',
        'help',
        'therapistReports',
      ],
    ],
    ['limits', ['traces', 'code', 'firstUse']],
  ],
  verifier: [
    ['youReview', ['applications']],
    ['amaina', ['account', 'decisions']],
  ],
  support: [
    ['youReview', ['deskCases', 'deskNever']],
    ['amaina', ['account', 'deskLog']],
  ],
};

export function WhoSeesWhatScreen() {
  const {t} = useTranslation();
  const {role} = useUser();

  return (
    <Screen title={t('whoSeesWhat.title')}>
      {!isStaff(role) && <Text color="muted">{t('whoSeesWhat.intro')}</Text>}
      {PAGES[role].map(([group, items]) => (
        <SettingsCard key={group} title={t(`whoSeesWhat.groups.${group}`)}>
          {items.map(item => (
            <SettingLabel
              key={item}
              icon={ICONS[item]}
              title={t(`whoSeesWhat.names.${item}`)}
              detail={t(`whoSeesWhat.facts.${item}`)}
            />
          ))}
        </SettingsCard>
      ))}
    </Screen>
  );
}
