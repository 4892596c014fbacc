import {test} from './camera';

test('a calendar that Google refuses', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  await server.context.db.doc(`calendarLinks/${therapist.id}`).set({
    therapistId: therapist.id,
    externalCalendarId: null,
    refreshTokenRef: `calendarTokens/${therapist.id}`,
    lastSyncAt: null,
    state: 'error',
    failure: {problem: 'refused', at: Date.now()},
  });

  const phone = await newPhone(therapist);
  await phone.shoot('calendar-refused', 'dejó de sincronizarse');
  await phone.tap('Revisar');
  await phone.shoot('calendar-refused', 'Google no nos deja');
});
