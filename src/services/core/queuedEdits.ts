import {doc, setDoc, type Firestore} from 'firebase/firestore';
import {z} from 'zod';
import {Refusal} from '../../../domain/refusal';
import {currentUserId, refusalCodeOf, signedInId} from './backend';
import {createMutex} from './mutex';
import {observable} from './observable';
import type {Services} from './services';
import {readStored} from './stored';
import {reportTrouble} from './troubles';
import {onceRead, type Watch} from './watch';

export const EDITS_PREFIX = 'edits.v1/';

type Needs = Pick<Services, 'backend' | 'storage'>;

const editSchema = z.object({path: z.string(), fields: z.looseObject({})});
type Edit = z.infer<typeof editSchema>;

/** Changes to an account's settings. The SDK forgets a waiting write when the app closes, so the phone keeps each until the server has it. */
function openEdits({backend, storage}: Needs, userId: string) {
  const {db} = backend;
  const key = EDITS_PREFIX + userId;
  /** Undefined until they have been read. */
  const waiting = observable<Edit[] | undefined>(undefined);
  const onTheirWay = new Set<Edit>();
  const runExclusive = createMutex();
  const isSignedIn = () => signedInId(backend) === userId;

  const update = (change: (before: Edit[]) => Edit[]) =>
    runExclusive(async () => {
      const next = change(waiting.get() ?? []);
      if (isSignedIn()) {
        await (next.length > 0
          ? storage.setItem(key, JSON.stringify(next))
          : storage.removeItem(key));
        waiting.set(next);
      }
    });

  async function send(edit: Edit) {
    await onceRead(doc(db, edit.path), own =>
      setDoc(own, edit.fields, {merge: true}),
    ).catch(failure => {
      if (refusalCodeOf(failure) !== 'notAllowed' || !isSignedIn()) {
        throw failure;
      }
      reportTrouble('editRefused');
    });
    await update(all => all.filter(other => other !== edit));
  }

  /** The SDK keeps them in order, and outlasts a lost connection. One that fails otherwise goes with the next. */
  const flush = () =>
    runExclusive(async () => {
      for (const edit of waiting.get() ?? []) {
        if (!onTheirWay.has(edit)) {
          onTheirWay.add(edit);
          const settle = () => onTheirWay.delete(edit);
          send(edit).then(settle, settle);
        }
      }
    });

  runExclusive(async () => {
    const stored = await readStored<Edit[]>(storage, key, {
      trouble: 'settings',
      shape: editSchema.array(),
    }).catch(() => reportTrouble('settings'));
    waiting.set(stored ?? []);
  });

  return {userId, waiting, update, flush};
}

const opened = new WeakMap<Firestore, ReturnType<typeof openEdits>>();

function editsOf(services: Needs) {
  const {db} = services.backend;
  const userId = currentUserId(services.backend);
  const known = opened.get(db);
  const edits = known?.userId === userId ? known : openEdits(services, userId);
  opened.set(db, edits);
  return edits;
}

export const sendQueuedEdits = (services: Needs) => editsOf(services).flush();

/** Sets some fields of a document that the account owns. It resolves once the change is safe on the phone. */
export async function queueEdit(
  services: Needs,
  path: string,
  fields: Edit['fields'],
): Promise<void> {
  const edits = editsOf(services);
  await edits
    .update(all => [...all, {path, fields}])
    .catch(() => {
      throw new Refusal('deviceStorageFailed');
    });
  edits.flush();
}

/** A document as it will be once the server has what is queued for it. */
export const withQueuedEdits =
  <Shape extends object>(
    services: Needs,
    path: string,
    watch: Watch<Shape>,
  ): Watch<Shape> =>
  (onValue, onFailure) => {
    const {waiting} = editsOf(services);
    let stored: Shape | undefined;
    function show() {
      const edits = waiting.get()?.filter(edit => edit.path === path);
      if (stored && edits) {
        onValue(Object.assign({}, stored, ...edits.map(({fields}) => fields)));
      }
    }
    const stops = [
      waiting.watch(show),
      watch(value => {
        stored = value;
        show();
      }, onFailure),
    ];
    return () => stops.forEach(stop => stop());
  };
