import {startTransition, useEffect, useState} from 'react';
import type {Booking} from '../../../domain/booking/booking';
import {useServices} from '../../context/ServicesContext';
import {i18n} from '../../i18n';
import type {LocalMedia} from '../../services/call/localMedia';
import type {Interruption} from '../../services/call/meeting';
import {prepareStay, type Admission, type Stay} from '../../services/call/room';
import {useAdmissionMutation} from '../../store/call';
import {useOnline} from '../../store/store';
import {useMediaState} from './useLocalMedia';

/** Gets the call ready during the check before joining, so that Join has only to send it. `stay` is set from Join on. */
export function useStay(
  booking: Booking,
  media: LocalMedia,
  onInterrupted: (interruption: Interruption) => void,
) {
  const services = useServices();
  const online = useOnline();
  const {asked} = useMediaState(media);
  const [requestEarly, {data: early}] = useAdmissionMutation();
  const [requestNow, request] = useAdmissionMutation();
  const [joinedWith, setJoinedWith] = useState<Admission>();
  const [prepared, setPrepared] = useState<Stay>();
  const admission = joinedWith ?? early;
  const stay = prepared?.admission === joinedWith ? prepared : undefined;

  useEffect(() => {
    if (online && !joinedWith) {
      requestEarly(booking);
    }
  }, [requestEarly, booking, online, joinedWith]);

  useEffect(() => {
    if (admission && asked) {
      const next = prepareStay(services, {
        admission,
        media,
        notice: i18n.t('call.underWay'),
        onInterrupted,
      });
      setPrepared(next);
      return next.leave;
    }
  }, [services, admission, asked, media, onInterrupted]);

  useEffect(() => stay?.enter(), [stay]);

  async function join() {
    if (prepared?.canEnter()) {
      prepared.enter();
      // As a transition, so that the offer leaves before the call's screen is drawn.
      startTransition(() => setJoinedWith(prepared.admission));
    } else {
      setJoinedWith((await requestNow(booking)).data);
    }
  }

  return {stay, join, request};
}
