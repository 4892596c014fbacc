import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarLink} from '../../../../domain/scheduling/calendar/link';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconLine} from '../../../components/IconLine';
import {Text} from '../../../components/Text';
import {Toggle} from '../../../components/Toggle';
import {
  useCalendarLinkQuery,
  useConnectCalendarMutation,
  useDisconnectCalendarMutation,
  useSyncCalendarMutation,
} from '../../../store/scheduling';
import {useUser} from '../../../hooks/useUser';
import {useOnline} from '../../../hooks/useOnline';
import {describeFailure, showFailure} from '../../../utils/toast';
import {useFormat} from '../../../hooks/useFormat';

export function CalendarCard({now}: {now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const {email} = useUser();
  const link = useCalendarLinkQuery().data;
  const [connect, connecting] = useConnectCalendarMutation();
  const [sync, syncing] = useSyncCalendarMutation();
  const [disconnect, disconnecting] = useDisconnectCalendarMutation();
  const [confirming, setConfirming] = useState(false);
  const locked = !online || link === undefined || connecting.isLoading;
  // The link can go while the reply that says so is lost.
  if (confirming && !link) {
    setConfirming(false);
  }

  const describeSync = ({lastSyncAt}: CalendarLink) =>
    lastSyncAt === null
      ? t('calendar.neverSynced')
      : t('calendar.lastSync', {when: format.dayAndTime(lastSyncAt, now)});
  const status = link ? describeSync(link) : t('calendar.promise');

  return (
    <Card>
      <Toggle
        label={t('calendar.title')}
        on={!!link}
        disabled={locked}
        onChange={on => (on ? connect(email) : setConfirming(true))}>
        <IconLine icon={CalendarSync} variant="strong">
          {t('calendar.title')}
        </IconLine>
      </Toggle>
      <Text variant="small" color="muted" aria-live="polite">
        {connecting.isLoading ? t('calendar.connecting') : status}
      </Text>
      {connecting.error && (
        <Banner tone="danger" text={describeFailure(connecting.error)} />
      )}
      {!link && disconnecting.data?.eventsLeft && (
        <Banner
          tone="warning"
          text={`${t('calendar.eventsLeft')} ${t('calendar.howToRemove')}`}
        />
      )}
      {link?.failure && (
        <>
          <Banner tone="warning" text={t(`calendar.${link.failure.problem}`)} />
          <Button
            label={t('calendar.reconnect')}
            disabled={locked}
            onPress={() => connect(email)}
          />
        </>
      )}
      {link && link.failure?.problem !== 'accessLost' && (
        <Button
          variant="outline"
          icon={RefreshCw}
          label={t('calendar.syncNow')}
          busy={syncing.isLoading}
          disabled={locked}
          onPress={() => sync({}).unwrap().catch(showFailure)}
        />
      )}
      <ConfirmSheet
        visible={confirming}
        title={t('calendar.disconnectTitle')}
        text={
          link?.failure
            ? `${t('calendar.disconnectBroken')} ${t('calendar.howToRemove')}`
            : t('calendar.disconnectText')
        }
        failure={disconnecting.error}
        confirm={{
          variant: 'danger',
          label: t('calendar.disconnect'),
          busy: disconnecting.isLoading,
          onPress: () => disconnect({}),
        }}
        onClose={() => setConfirming(false)}
      />
    </Card>
  );
}
