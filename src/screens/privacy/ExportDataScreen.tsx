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
import {useKeys, useOnline, useSide} from '../../store/store';
import {useSuspended} from '../../store/suspension';
import type {ScreenProps} from '../../types/routes';
import {describeFailure} from '../../utils/toast';
import {Points} from './Points';
import {useExport} from './useExport';

export function ExportDataScreen({navigation}: ScreenProps<'ExportData'>) {
  const {t} = useTranslation();
  const side = useSide();
  const online = useOnline();
  const keys = useKeys();
  const messages = useSuspended() ? 'ownMessages' : 'messages';
  const {state, start} = useExport();

  const footer = (
    <>
      {state.step === 'gathering' && (
        <Progress
          label={t('rights.export.progress', {percent: state.percent})}
          done={state.percent}
          total={100}
        />
      )}
      {state.step === 'shared' &&
        (state.unreadable > 0 ? (
          <Banner
            tone="warning"
            text={t('rights.export.unreadable', {count: state.unreadable})}
          />
        ) : (
          <Banner tone="success" text={t('rights.export.shared')} />
        ))}
      {state.step === 'dismissed' && (
        <Banner tone="neutral" text={t('rights.export.dismissed')} />
      )}
      {state.step === 'failed' && (
        <Banner tone="danger" text={describeFailure(state.failure)} />
      )}
      {!online && <Banner tone="neutral" text={t('rights.needsConnection')} />}
      <Button
        variant={state.step === 'shared' ? 'outline' : 'primary'}
        icon={FileDown}
        label={t('rights.export.start')}
        busy={state.step === 'gathering'}
        disabled={!online || keys.status === 'loading'}
        onPress={start}
      />
    </>
  );

  return (
    <Screen title={t('rights.export.title')} footer={footer}>
      <Text>{t('rights.export.intro')}</Text>
      {(keys.status === 'needsCode' || keys.lacksOldKey) && (
        <Banner
          tone="warning"
          text={t('rights.export.keyMissing')}
          action={{
            label: t('rights.export.enterCode'),
            onPress: () => navigation.navigate('RecoveryCode'),
          }}
        />
      )}
      <Points
        title={t('rights.export.holds')}
        points={[
          [UserRound, t(`rights.export.${side}.account`)],
          [BookOpen, t(`rights.export.${side}.private`)],
          [MessageCircle, t(`rights.export.${messages}`)],
          [Calendar, t(`rights.export.${side}.sessions`)],
        ]}
      />
      <Banner icon={LockOpen} text={t('rights.export.inTheClear')} />
      {side === 'patient' && (
        <Text variant="small" color="muted">
          {t('rights.export.noNotes')}
        </Text>
      )}
    </Screen>
  );
}
