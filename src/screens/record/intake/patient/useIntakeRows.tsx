import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import {DAY} from '../../../../../domain/core/time';
import type {Thread} from '../../../../../domain/messages/thread';
import {ListRow} from '../../../../components/ListRow';
import {useFormat} from '../../../../hooks/useFormat';
import {useKeys} from '../../../../hooks/useKeys';
import {useNow} from '../../../../hooks/useNow';
import {useIntakeOfferQuery} from '../../../../store/record/intake';
import {TONES} from '../tones';
import {useIntakeDraft} from '../useIntakeDraft';
import {useSubmissions} from './useSubmissions';

type State = keyof typeof TONES;

/** A patient's rows for one therapist's intake and consent. They are `due` until a day after both have been sent. */
export function useIntakeRows(thread: Thread) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const sent = useSubmissions(thread);
  const {draft} = useIntakeDraft(thread.id);
  const isKnown = useKeys().status === 'ready' && sent.query.data !== undefined;
  const isNeeded = isKnown && (sent.needsIntake || sent.needsConsent);
  // So that the forms open offline later.
  useIntakeOfferQuery(thread.therapistId, {skip: !isNeeded});

  const parts = [
    {
      route: 'Intake',
      title: t('intake.title'),
      icon: ClipboardList,
      item: sent.intake,
      needed: sent.needsIntake,
      atFirst: draft ? 'begun' : 'toFill',
    },
    {
      route: 'InformedConsent',
      title: t('intake.consent.title'),
      icon: Signature,
      item: sent.consent,
      needed: sent.needsConsent,
      atFirst: 'toRead',
    },
  ] as const;

  function stateOf({item, needed, atFirst}: (typeof parts)[number]): State {
    if (!item) {
      return isKnown ? atFirst : 'unknown';
    }
    if (item.state === 'queued' || item.state === 'refused') {
      return item.state;
    }
    return needed ? 'outdated' : item.content.kind;
  }

  return {
    due:
      isNeeded ||
      parts.some(
        ({item}) => item && (item.state !== 'sent' || now - item.at < DAY),
      ),
    hasSent: (sent.query.data?.length ?? 0) > 0,
    rows: parts.map(part => {
      const state = stateOf(part);
      const date = format.date(part.item?.at ?? now, 'short');
      return (
        <ListRow
          key={part.route}
          icon={TONES[state] === 'success' ? Check : part.icon}
          tone={TONES[state]}
          title={part.title}
          subtitle={
            state === 'unknown'
              ? undefined
              : t(`intake.states.${state}`, {date})
          }
          onPress={() => navigation.navigate(part.route, {threadId: thread.id})}
        />
      );
    }),
  };
}
