import {randomUUID} from 'node:crypto';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {sampleKeyOf} from '../../dev/samples/keys';
import {seal} from '../../domain/sealing/envelope';
import {pairKeyOf} from '../../domain/sealing/keys';

/** Stores an entry, a note or an assistant's line as its author's phone would, in `batch` if there is one. */
export async function storeSealed(
  {db, now, batch},
  author,
  collection,
  content,
  fields = {},
) {
  const item = db.collection(collection).doc(randomUUID());
  const stored = {
    [`${author.role}Id`]: author.id,
    at: now(),
    updatedAt: now(),
    changedAt: FieldValue.serverTimestamp(),
    revisions: [item.id],
    sealed: seal(
      sampleKeyOf(author.id),
      {path: item.path, senderId: author.id},
      content,
    ),
    ...fields,
  };
  await (batch ? batch.set(item, stored) : item.set(stored));
}

export const storeNote = (context, therapist, patient, text) =>
  storeSealed(
    context,
    therapist,
    'clinicalNotes',
    {text, bookingId: null},
    {patientId: patient.id},
  );

export const storeEntry = (context, patient, text, fields?) =>
  storeSealed(
    context,
    patient,
    'journalEntries',
    {date: '2027-01-05', mood: 4, tags: ['calm'], text},
    fields,
  );

export async function storeMessage({db, now}, sender, reader, text) {
  const [therapist, patient] =
    sender.role === 'therapist' ? [sender, reader] : [reader, sender];
  const message = db.doc(
    `threads/${therapist.id}_${patient.id}/messages/${randomUUID()}`,
  );
  const key = pairKeyOf(
    sampleKeyOf(sender.id),
    sampleKeyOf(reader.id).publicKey,
  );
  await message.set({
    senderId: sender.id,
    sentAt: Timestamp.fromMillis(now()),
    sealed: seal(key, {path: message.path, senderId: sender.id}, {text}),
  });
}

/** The collections, at any depth, in which a path or a field still holds this text. */
export async function collectionsNaming(parent, words) {
  const names = await Promise.all(
    (await parent.listCollections()).map(async collection => {
      const [{docs}, references] = await Promise.all([
        collection.get(),
        collection.listDocuments(),
      ]);
      const beneath = await Promise.all(
        references.map(reference => collectionsNaming(reference, words)),
      );
      const isNamed = docs.some(found =>
        JSON.stringify([found.ref.path, found.data()]).includes(words),
      );
      return [...beneath.flat(), ...(isNamed ? [collection.id] : [])];
    }),
  );
  return [...new Set(names.flat())].sort();
}
