import {AppState} from 'react-native';
import {Refusal} from '../../domain/refusal';
import type {Services} from '../services/core/services';
import type {DatePickerProps} from '../services/device/datePicker';
import type {Pour} from '../services/device/files';
import type {Store} from '../store/store';
import {isCrisisHelpInView, watchCrisisHelp} from '../utils/crisisHelp';
import {isAway, noteActivity} from '../utils/idleness';
import {useLocked} from '../hooks/useLocked';

function signedInOn(store: Store) {
  const {account} = store.getState();
  return account.status === 'ready' ? account.user.id : undefined;
}

function canShowSheet(store: Store) {
  const isOpen = () => store.getState().phone.lock === 'open';
  if (!signedInOn(store) || isAway() || !isOpen() || isCrisisHelpInView()) {
    return false;
  }
  // It locks now if the idle time ran out while the app's timers were paused.
  noteActivity();
  return isOpen();
}

/** True once the app is in front and unlocked, with no crisis help to cover. False if whoever is signed in leaves first. */
function whenSheetCanShow(store: Store): Promise<boolean> {
  const userId = signedInOn(store);
  const stops: (() => void)[] = [];

  return new Promise<boolean>(resolve => {
    function check() {
      const hasLeft = !userId || signedInOn(store) !== userId;
      if (hasLeft || canShowSheet(store)) {
        resolve(!hasLeft);
      }
    }
    const waking = AppState.addEventListener('change', check);
    // The last also checks at once.
    stops.push(
      () => waking.remove(),
      store.subscribe(check),
      watchCrisisHelp(check),
    );
  }).finally(() => stops.forEach(stop => stop()));
}

/**
 * The system draws its sheets above the app, lock and all. These services make each one wait for
 * the unlock, and answer as if it had been closed when the person signs out instead.
 */
export function keepSheetsBehindLock(
  services: Services,
  store: () => Store,
): Services {
  const {files, links, push, cardSheet, DatePicker} = services;
  const waiting =
    <Args extends unknown[], Answer>(
      open: (...args: Args) => Promise<Answer>,
      closed: NoInfer<Answer>,
    ) =>
    async (...args: Args) =>
      (await whenSheetCanShow(store())) ? open(...args) : closed;

  /** A file that is poured takes long to write, so its sheet waits again after the last slice. */
  function waitingAfter<File extends {name: string; pour?: Pour}>(file: File) {
    const {pour} = file;
    const thenWait: Pour = async take => {
      const userId = signedInOn(store());
      await pour?.(take);
      if (
        userId !== signedInOn(store()) ||
        !(await whenSheetCanShow(store()))
      ) {
        throw new Refusal('signedOut');
      }
    };
    return pour ? {...file, pour: thenWait} : file;
  }

  return {
    ...services,
    shareFile: waiting(file => services.shareFile(waitingAfter(file)), false),
    authorizeCalendar: waiting(services.authorizeCalendar, null),
    links: {...links, share: waiting(links.share, undefined)},
    push: {...push, register: waiting(push.register, null)},
    files: {
      ...files,
      view: waiting(file => files.view(waitingAfter(file)), undefined),
      pickPhoto: waiting(files.pickPhoto, null),
      pickDocument: waiting(files.pickDocument, null),
      pickFile: waiting(files.pickFile, null),
    },
    // It does not wait, because its hold may lapse before the unlock.
    cardSheet: {
      present: async request =>
        canShowSheet(store()) && cardSheet.present(request),
    },
    DatePicker: function UnlessLocked(props: DatePickerProps) {
      return useLocked() ? null : <DatePicker {...props} />;
    },
  };
}
