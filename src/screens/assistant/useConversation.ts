import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  RECENT_TURNS,
  crisisReply,
  type Reply,
  type Turn,
} from '../../../domain/assistant/chat';
import {detectCrisis} from '../../../domain/crisis/detectCrisis';
import {useConsentForm} from '../../components/ConsentChoices';
import {useAssistantReplyMutation} from '../../store/assistant';
import {useOnline} from '../../store/store';
import {useFormat} from '../../utils/useFormat';
import {useHistory} from './useHistory';

/** Each message is checked for a crisis on the device, before consent or the network can stand in the way. */
export function useConversation(onCrisis: () => void) {
  const {language} = useFormat();
  const online = useOnline();
  const history = useHistory();
  const consent = useConsentForm(['assistant']);
  const [requestReply, request] = useAssistantReplyMutation();
  const [askingConsent, setAskingConsent] = useState(false);
  /** Written before the phone knows whether consent was given. */
  const [early, setEarly] = useState<Turn[]>();
  const newest = useRef(0);
  const clearedAt = useRef(0);

  const turns: Turn[] = history.lines
    .flatMap(({content}) =>
      content ? {role: content.role, text: content.text} : [],
    )
    .reverse();

  function supersede() {
    request.reset();
    setEarly(undefined);
    return ++newest.current;
  }

  async function fetchReply(said: Turn[]) {
    const number = supersede();
    const {data} = await requestReply({
      language,
      turns: said.slice(-RECENT_TURNS),
    });
    // A later message makes this answer stale, but never its crisis flag.
    if (
      data &&
      number > clearedAt.current &&
      (number === newest.current || data.crisisFlag)
    ) {
      await answerWith(data);
    }
  }

  function answerWith(reply: Reply) {
    if (reply.crisisFlag) {
      onCrisis();
    }
    return history.add({role: 'assistant', ...reply});
  }

  function ask(said: Turn[]) {
    if (online && consent.query.isLoading) {
      setEarly(said);
    } else if (online && consent.missing.length > 0) {
      setAskingConsent(true);
    } else if (online) {
      fetchReply(said);
    }
  }

  const askEarly = useEffectEvent((said: Turn[]) => {
    setEarly(undefined);
    ask(said);
  });
  useEffect(() => {
    if (early && !consent.query.isLoading) {
      askEarly(early);
    }
  }, [early, consent.query.isLoading]);

  return {
    history,
    waiting:
      (early !== undefined && online) ||
      request.isLoading ||
      (request.isSuccess && online && turns[turns.length - 1]?.role === 'user'),
    failure: request.error,
    retry: () => ask(turns),

    async send(text: string) {
      const crisisFlag = detectCrisis(text);
      supersede();
      const kept = history.add({role: 'user', text, crisisFlag});
      await Promise.all([
        kept,
        crisisFlag
          ? answerWith(crisisReply(language))
          : ask([...turns, {role: 'user', text}]),
      ]);
    },

    consent: {
      form: consent,
      visible: askingConsent,
      onClose: () => setAskingConsent(false),
      onGiven() {
        setAskingConsent(false);
        fetchReply(turns);
      },
    },

    clear() {
      clearedAt.current = supersede();
      return history.clear();
    },
  };
}
