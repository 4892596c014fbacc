import {doc, getDoc, setDoc} from 'firebase/firestore';
import {
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';

describeAccess({path: 'signInCodes/digest', data: {codes: []}});

test('a session opened by a mailed code has a patient’s rights, but never a verifier’s', async () => {
  await resetTo({'therapistProfiles/therapist': {status: 'pending'}});
  const review = provider =>
    getDoc(doc(clientOf('verifier', provider), 'therapistProfiles/therapist'));
  const preferences = doc(
    clientOf('patient', 'custom'),
    'noticePreferences/patient',
  );

  expect(await isAllowed(review('google.com'))).toBe(true);
  expect(await isAllowed(review('custom'))).toBe(false);
  expect(await isAllowed(setDoc(preferences, {mail: false}))).toBe(true);
});
