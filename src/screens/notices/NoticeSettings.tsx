import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../domain/core/role';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Toggle} from '../../components/Toggle';
import {
  useNoticePreferencesQuery,
  useSaveNoticePreferencesMutation,
} from '../../store/notices';
import {useUser} from '../../hooks/useUser';
import {showFailure} from '../../utils/toast';
import {PermissionBanner} from './PermissionBanner';

const SWITCHES = [
  'reminderDay',
  'reminderSoon',
  'message',
  'taskReminder',
  'lowAvailability',
  'mail',
] as const;

export function NoticeSettings() {
  const {t} = useTranslation();
  const {role} = useUser();
  const preferences = useNoticePreferencesQuery();
  const [save] = useSaveNoticePreferencesMutation();

  if (isStaff(role)) {
    return null;
  }
  const switches = SWITCHES.filter(
    name =>
      name !== (role === 'therapist' ? 'taskReminder' : 'lowAvailability'),
  );

  return (
    <Section title={t('notices.title')}>
      <Card>
        <PermissionBanner evenIfGranted />
        <Loaded query={preferences} skeletonRows={2}>
          {chosen =>
            switches.map(name => (
              <Toggle
                key={name}
                label={t(`notices.switches.${name}.label`)}
                on={chosen[name]}
                onChange={on =>
                  save({[name]: on})
                    .unwrap()
                    .catch(showFailure)
                }>
                <Text variant="strong">
                  {t(`notices.switches.${name}.label`)}
                </Text>
                <Text variant="small" color="muted">
                  {t(`notices.switches.${name}.hint`)}
                </Text>
              </Toggle>
            ))
          }
        </Loaded>
        <Text variant="caption" color="muted">
          {t('notices.always')}
        </Text>
      </Card>
    </Section>
  );
}
