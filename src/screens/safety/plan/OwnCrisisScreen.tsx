import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {SAFETY_PLAN} from '../../../../domain/sealing/lists';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {IconLine} from '../../../components/IconLine';
import {Section} from '../../../components/Section';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useUser} from '../../../hooks/useUser';
import {useKeys} from '../../../hooks/useKeys';
import {useAppSelector} from '../../../store/hooks';
import {useLocked} from '../../../hooks/useLocked';
import {CrisisScreen} from '../CrisisScreen';
import {KeyReminder} from '../../sealing/keys/KeyReminder';
import {DraftNotice} from '../../sealing/items/DraftNotice';
import {QueuedLine} from '../../sealing/items/QueuedLine';
import {RefusedChange} from '../../sealing/items/RefusedChange';
import {PlanView} from './PlanView';
import {useSafetyPlan} from './useSafetyPlan';

function OwnPlan() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canEdit = !useUser().deletedAt;
  const {query, versions, plan, someUnreadable} = useSafetyPlan();
  const exists = versions.length > 0;
  const edit = () => navigation.navigate('SafetyPlan');

  if (query.isLoading) {
    return <Skeleton rows={1} />;
  }
  return (
    <>
      {!query.data && <Banner tone="neutral" text={t('safetyPlan.notHere')} />}
      {query.data && !exists && (
        <Text color="muted">{t('safetyPlan.none')}</Text>
      )}
      <PlanView plan={plan} />
      {versions.some(({state}) => state === 'queued') && <QueuedLine />}
      {versions.map(version => (
        <RefusedChange key={version.id} item={version} />
      ))}
      {someUnreadable && !exists && (
        <IconLine icon={Lock} variant="small" color="muted">
          {t('safetyPlan.unreadable')}
        </IconLine>
      )}
      {canEdit && (
        <>
          <DraftNotice
            list={SAFETY_PLAN}
            onOpen={(_, draftId) =>
              navigation.navigate('SafetyPlan', {draftId})
            }
          />
          <Button
            variant="outline"
            icon={PenLine}
            label={t(exists ? 'safetyPlan.change' : 'safetyPlan.write')}
            onPress={edit}
          />
        </>
      )}
    </>
  );
}

/** Crisis inside an account, where a patient has their plan too. The lock and the sign-in screens open the public one. */
export function OwnCrisisScreen() {
  const {t} = useTranslation();
  const {role} = useUser();
  const {status, canRead} = useKeys();
  const locked = useLocked();
  const offered = useAppSelector(state => state.crisisOffer);
  const needsCode = status === 'needsCode';

  return (
    <CrisisScreen>
      {offered && (
        <IconLine icon={Lock} variant="small" color="muted">
          {t('crisis.offer.private')}
        </IconLine>
      )}
      {role === 'patient' && !locked && (canRead || needsCode) && (
        <Section title={t('safetyPlan.title')}>
          {needsCode && <KeyReminder evenIfLocked />}
          {canRead && <OwnPlan />}
        </Section>
      )}
    </CrisisScreen>
  );
}
