import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {grantOf, type Consents} from '../../../domain/account/consent';
import {
  crisisReply,
  turnsFor,
  type PatientMessage,
} from '../../../domain/assistant/chat';
import {useConsentForm} from '../../components/ConsentChoices';
import {detectInBackground} from '../../services/safety/detectInBackground';
import {useAssistantReplyMutation} from '../../store/assistant';
import {useOnline} from '../../hooks/useOnline';
import {useFormat} from '../../hooks/useFormat';
import {useHistory, type Said} from './useHistory';

/** Each message is checked for a crisis on the device, before consent or the network can stand in the way. */
export function useAssistantChat() {
  const {language} = useFormat();
  const online = useOnline();
  const history = useHistory();
  const consent = useConsentForm(['assistant']);
  const [requestReply, request] = useAssistantReplyMutation();
  /** What the consent sheet is asking about. */
  const [unconsented, setUnconsented] = useState<PatientMessage>();
  /** Written before the phone knows whether consent was given. */
  const [early, setEarly] = useState<PatientMessage>();
  const newest = useRef(0);
  const clearedAt = useRef(0);
  const [last] = history.lines;
  const lastCrisis = history.lines.find(({content}) => content?.crisisFlag);

  function supersede() {
    request.reset();
    setEarly(undefined);
    return ++newest.current;
  }

  async function fetchReply(question: PatientMessage, grantedAt: number) {
    const number = supersede();
    const {data} = await requestReply({
      language,
      turns: turnsFor(question, [...history.lines].reverse(), grantedAt),
    });
    // A later message makes this answer stale, but never its crisis flag.
    if (
      data &&
      number > clearedAt.current &&
      (number === newest.current || data.crisisFlag)
    ) {
      await answerWith({...data, grantedAt, replyTo: question.id});
    }
  }

  const answerWith = (reply: Omit<Said, 'role'>) =>
    history.add({role: 'assistant', ...reply});

  /** The sheet would cover a Crisis card, so beside one it opens only if the person `pressed` its button. */
  function ask(
    question: PatientMessage,
    {consents = consent.query.data, pressed = false} = {},
  ) {
    const grant = grantOf(consents, 'assistant');
    if (online && grant) {
      fetchReply(question, grant.grantedAt);
    } else if (online && consent.query.isLoading) {
      setEarly(question);
    } else if (online && (pressed || !lastCrisis)) {
      consent.reset();
      setUnconsented(question);
    }
  }

  const askEarly = useEffectEvent((question: PatientMessage) => {
    setEarly(undefined);
    ask(question);
  });
  useEffect(() => {
    if (early && !consent.query.isLoading) {
      askEarly(early);
    }
  }, [early, consent.query.isLoading]);

  return {
    history,
    lastCrisis,
    waiting:
      (early !== undefined && online) ||
      request.isLoading ||
      (request.isSuccess && online && last?.content?.role === 'user'),
    failure: request.error,
    retry: () =>
      last?.content &&
      ask({id: last.id, text: last.content.text}, {pressed: true}),

    async send(text: string, id: string = uuid()) {
      const crisisFlag = await detectInBackground(text);
      const grantedAt = grantOf(consent.query.data, 'assistant')?.grantedAt;
      supersede();
      const kept = history.add({role: 'user', text, crisisFlag, grantedAt}, id);
      await Promise.all([
        kept,
        crisisFlag
          ? answerWith({...crisisReply(language), grantedAt})
          : ask({id, text}),
      ]);
    },

    consent: {
      form: consent,
      visible: unconsented !== undefined,
      onClose: () => setUnconsented(undefined),
      onGiven(consents: Consents | null | undefined) {
        setUnconsented(undefined);
        if (unconsented) {
          ask(unconsented, {consents});
        }
      },
    },

    clear() {
      clearedAt.current = supersede();
      return history.clear();
    },
  };
}
