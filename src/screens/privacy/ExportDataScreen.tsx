import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import FileDown from 'lucide-react-native/icons/file-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Progress} from '../../components/Progress';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useSide} from '../../hooks/useUser';
import {useKeys} from '../../hooks/useKeys';
import {useOnline} from '../../hooks/useOnline';
import {useSuspended} from '../../hooks/useSuspended';
import type {ScreenProps} from '../../types/routes';
import {describeFailure} from '../../utils/toast';
import {IconList} from './IconList';
import {useExport} from './useExport';

export function ExportDataScreen({navigation}: ScreenProps<'ExportData'>) {
  const {t} = useTranslation();
  const side = useSide();
  const isArchive = side === 'therapist';
  const online = useOnline();
  const keys = useKeys();
  const messages = useSuspended() ? 'ownMessages' : 'messages';
  const {state, start} = useExport();

  const footer = (
    <>
      {'percent' in state && (
        <Progress
          label={t(
            `${state.step === 'gathering' ? 'privacy' : 'files'}.export.progress`,
            {percent: state.percent},
          )}
          done={state.percent}
          total={100}
        />
      )}
      {state.step === 'writing' && (
        <Progress
          label={t('documents.archive.progress', state)}
          done={state.done}
          total={state.total}
        />
      )}
      {state.step === 'shared' &&
        (state.unreadable > 0 ? (
          <Banner
            tone="warning"
            text={t('privacy.export.unreadable', {count: state.unreadable})}
          />
        ) : (
          state.missing === 0 && (
            <Banner
              tone="success"
              text={t(
                state.onlyRecords
                  ? 'documents.archive.shared'
                  : 'privacy.export.shared',
              )}
            />
          )
        ))}
      {state.step === 'shared' && state.missing > 0 && (
        <Banner
          tone="warning"
          text={t('files.export.missing', {
            count: state.missing,
            list: t('files.export.missingList'),
          })}
        />
      )}
      {state.step === 'dismissed' && (
        <Banner tone="neutral" text={t('privacy.export.dismissed')} />
      )}
      {state.step === 'failed' && (
        <Banner tone="danger" text={describeFailure(state.failure)} />
      )}
      {!online && (
        <Banner
          tone="neutral"
          text={t(
            isArchive ? 'documents.archive.offline' : 'privacy.needsConnection',
          )}
        />
      )}
      <Button
        variant={state.step === 'shared' ? 'outline' : 'primary'}
        icon={FileDown}
        label={t('privacy.export.start')}
        busy={'percent' in state || state.step === 'writing'}
        disabled={!(online || isArchive) || keys.status === 'loading'}
        onPress={start}
      />
    </>
  );

  return (
    <Screen title={t('privacy.export.title')} footer={footer}>
      <Text>
        {t(isArchive ? 'documents.archive.intro' : 'privacy.export.intro')}
      </Text>
      {(keys.status === 'needsCode' || keys.lacksOldKey) && (
        <Banner
          tone="warning"
          text={t('privacy.export.keyMissing')}
          action={{
            label: t('privacy.export.enterCode'),
            onPress: () => navigation.navigate('RecoveryCode'),
          }}
        />
      )}
      <IconList
        title={t('privacy.export.holds')}
        points={[
          [UserRound, t(`privacy.export.${side}.account`)],
          [BookOpen, t(`privacy.export.${side}.private`)],
          [MessageCircle, t(`privacy.export.${messages}`)],
          [Calendar, t(`privacy.export.${side}.sessions`)],
        ]}
      />
      <Banner icon={LockOpen} text={t('privacy.export.inTheClear')} />
      {side === 'patient' && (
        <Text variant="small" color="muted">
          {t('privacy.export.noNotes')}
        </Text>
      )}
    </Screen>
  );
}
