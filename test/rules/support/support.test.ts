import {deleteField, doc, updateDoc} from 'firebase/firestore';
import {
  PARTIES,
  RECEIVERS,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';
import {IMMUTABLE_ITEM} from '../../support/sealedRules';

const THREAD = 'threads/therapist_patient';
const BLOCKED = {[THREAD]: {...PARTIES, blockedAt: 1}};

describeAccess({
  path: 'supportCases/case',
  data: {userId: 'therapist', aboutId: 'patient', status: 'open'},
});

describe('a blocked thread', () => {
  describeAccess({
    path: `${THREAD}/messages/message`,
    data: {
      senderId: 'patient',
      ...IMMUTABLE_ITEM,
    },
    given: BLOCKED,
    allow: {get: RECEIVERS, list: RECEIVERS},
  });

  test('its patient cannot lift the block', async () => {
    await resetTo(BLOCKED);
    const lifting = updateDoc(doc(clientOf('patient'), THREAD), {
      blockedAt: deleteField(),
    });

    expect(await isAllowed(lifting)).toBe(false);
  });
});
