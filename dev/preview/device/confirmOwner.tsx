import type {
  ConfirmOwner,
  OwnerAnswer,
} from '../../../src/services/device/confirmOwner';
import {isBroken} from '../panel/requests';
import {systemDialog} from './systemDialog';

const BUTTONS: [OwnerAnswer, string][] = [
  ['confirmed', 'Recognise me'],
  ['tooManyTries', 'Too many wrong tries'],
  ['noCode', 'This phone has no code'],
  ['cancelled', 'Cancel'],
];

/** Off until the panel switches it on, so that a reload does not lock the preview. */
export const hasScreenLock = () => isBroken('screenLock').catch(() => false);

/** Stands in for the system's prompt for a face, a fingerprint or the phone's code. */
export const confirmOwner: ConfirmOwner = async ({title}) =>
  (await systemDialog<OwnerAnswer>('Screen lock', answer => (
    <form>
      <h2>{title}</h2>
      <small>This stands in for the phone’s biometrics and code.</small>
      {BUTTONS.map(([value, label]) => (
        <button key={value} type="button" onClick={() => answer(value)}>
          {label}
        </button>
      ))}
    </form>
  ))) ?? 'cancelled';
