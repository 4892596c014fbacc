import {createHash} from 'node:crypto';
import type {
  DocumentReference,
  DocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import {Refusal} from '../../../../domain/refusal';
import {supportCases, type StoredCase} from '../../collections';
import type {Context} from '../../core/context';
import {decrypt, encrypt} from '../../core/encryption';
import {unlessDamaged} from '../../core/failures';

export interface CaseSnapshot {
  found: StoredCase;
  ref: DocumentReference<StoredCase, StoredCase>;
  /** A write's precondition, which fails if the case has changed since it was read. */
  unchanged: {lastUpdateTime: Timestamp};
}

/** The same parts give the same id, so a retry makes no second document. */
export const idFrom = (...parts: string[]): string =>
  createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 20);

/** Whose account an audit entry about the case is filed under. */
export const auditSubjectOf = ({userId}: Pick<StoredCase, 'userId'>): string =>
  userId ?? 'visitor';

export async function findCase(
  {db}: Context,
  id: string,
): Promise<CaseSnapshot | undefined> {
  const stored = await supportCases(db).doc(id).get();
  const found = stored.data();
  const lastUpdateTime = stored.updateTime;
  return (
    found &&
    lastUpdateTime && {found, ref: stored.ref, unchanged: {lastUpdateTime}}
  );
}

export async function requireCase(context: Context, id: string) {
  const snapshot = await findCase(context, id);
  if (!snapshot) {
    throw new Refusal('notFound');
  }
  return snapshot;
}

export const encryptText = (
  {settings}: Context,
  {path}: {path: string},
  text: string,
): Buffer => encrypt(settings, path, Buffer.from(text));

/** Empty when nothing was stored, and null when no server key opens it. */
export function decryptText(
  {settings}: Context,
  {path}: {path: string},
  stored: Buffer | undefined,
): string | null {
  const [text = null] = unlessDamaged(path, () =>
    stored ? decrypt(settings, path, stored).toString() : '',
  );
  return text;
}

/** The text of a stored case or message. */
export const caseTextOf = (context: Context, stored: DocumentSnapshot) =>
  decryptText(context, stored.ref, stored.get('encryptedText'));
