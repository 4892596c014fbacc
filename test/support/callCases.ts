import {CONSENT_VERSIONS} from '../../domain/account/consent';
import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import {triggers} from '../../functions/src/areas';
import {askTeam} from '../../functions/src/support/cases/askForHelp';
import {continuingIn} from './continuing';
import {BANK_ACCOUNT, payingIn} from './paying';
import {samplePdf} from '../../dev/samples/documents';
import {TERMS} from './savedCards';
import {START} from './world';

/** A patient and a therapist with a session about to start and a hold, and one stranger to them in each role. */
export async function createScene(world) {
  const [patient, therapist] = [await world.patient(), await world.therapist()];
  const session = await world.session(patient, therapist, START + MINUTE);
  for (const {collection, run} of triggers) {
    if (collection === 'bookings') {
      await run(world.context, session.id);
    }
  }
  const profile = await world.read(`therapistProfiles/${therapist.id}`);
  return {
    patient,
    therapist,
    bookingId: session.id,
    ownCaseId: (await world.call(askTeam, patient, {...WORDS, reason: 'other'}))
      .caseId,
    documentId: profile.documents[0].id,
    hold: await payingIn(world).authorise(
      patient,
      therapist,
      START + DAY + HOUR,
    ),
    plan: await continuingIn(world).agree(
      therapist,
      patient,
      START + 3 * DAY + HOUR,
    ),
    notices: await world.list('notifications'),
    strangers: {
      newcomer: {id: 'newcomer'},
      patient: await world.patient(),
      therapist: await world.therapist(),
      verifier: await world.account('verifier'),
      support: await world.account('support'),
    },
  };
}

const given = input => () => ({input});
const NO_INPUT = given({});
const BY_CODE = given({code: '000000000000'});
const PDF = samplePdf('Licencia');

const ofHold =
  fromStranger =>
  ({hold}) => ({input: {bookingId: hold.bookingId}, fromStranger});
const ofSession =
  rest =>
  ({bookingId}) => ({input: {bookingId, ...rest}, fromStranger: 'notFound'});
const ofPlan =
  rest =>
  ({plan}) => ({
    input: {planId: plan.planId, ...rest},
    fromStranger: 'notFound',
  });
const WORDS = {messageId: 'message', text: 'Hola'};
function ofOwnCases(suffix, proof) {
  const ofCase =
    rest =>
    ({ownCaseId}) => ({
      input: {caseId: ownCaseId, ...rest, ...proof},
      fromStranger: 'notFound',
    });
  return {
    [`askTeam${suffix}`]: ({ownCaseId}) => ({
      input: {...WORDS, reason: 'paying', followsId: ownCaseId, ...proof},
      idsAreOwn: true,
    }),
    [`answerCase${suffix}`]: ofCase(WORDS),
    [`readOwnCase${suffix}`]: ofCase({}),
    [`listOwnCases${suffix}`]: given({count: 20, ...proof}),
  };
}
/** Support may open any case, so the id that is not theirs to use is a session's. */
const ofNoCase =
  rest =>
  ({bookingId}) => ({
    input: {caseId: bookingId, ...rest},
    fromStranger: 'notFound',
  });
const MOVE = {from: START + MINUTE, to: START + 2 * DAY + HOUR};
const DAYS_OFF = {from: '2027-02-08', to: '2027-02-09', sessions: 'cancel'};
const ofPartner = side => scene => ({
  input: {[`${side}Id`]: scene[side].id},
  fromStranger: 'notFound',
});
/** Any therapist may be named to these calls, so the id that is not the caller's to use is a patient's. */
const ofPatientAsTherapist =
  (fromStranger, rest = {}) =>
  ({patient}) => ({input: {therapistId: patient.id, ...rest}, fromStranger});
const browsing =
  (more = {}) =>
  ({patient}) => ({
    input: {
      search: 'Sara',
      specialty: 'anxiety',
      language: 'es',
      country: 'CO',
      gender: 'female',
      approach: 'emdr',
      budget: 2,
      freeThisWeek: true,
      after: {asOf: START, slot: START, id: patient.id},
      ...more,
    },
    fromStranger: 'accepted',
  });

/**
 * A well-formed input for each call, with every field filled in. One that holds
 * an id names the refusal that a stranger gets, or says that `idsAreOwn`: the
 * call can only ever look its ids up among the caller's own things.
 */
export const CASES = {
  sendSignInCode: given({email: 'noa@example.com', language: 'es'}),
  redeemSignInCode: given({email: 'noa@example.com', code: '00000000'}),
  flagReply: () => ({
    input: {replyId: 'reply', reason: 'untrue', text: 'Hola'},
    idsAreOwn: true,
  }),
  reportPatient: ({patient}) => ({
    input: {
      reportId: 'report',
      patientId: patient.id,
      reason: 'spam',
      text: 'Hola',
    },
    fromStranger: 'notFound',
  }),
  reportProblem: ofSession({...WORDS, reason: 'callFailed'}),
  ...ofOwnCases('', {}),
  ...ofOwnCases('AsVisitor', {secret: 'a'.repeat(64)}),
  blockPatient: ofPartner('patient'),
  unblockPatient: ofPartner('patient'),
  chooseRole: given({
    role: 'patient',
    displayName: 'Noa Ríos',
    country: 'CO',
    adult: true,
    language: 'es',
    timezone: 'America/Bogota',
  }),
  changeName: given({displayName: 'Noa Ríos'}),
  grantConsents: given({versions: CONSENT_VERSIONS, language: 'es'}),
  withdrawConsent: given({purpose: 'assistant'}),
  readHealth: NO_INPUT,
  listWeeks: given({upTo: '2027-02-01'}),
  readClock: NO_INPUT,
  readExportPage: ({patient, therapist}) => ({
    input: {
      source: {section: 'messages', threadId: `${therapist.id}_${patient.id}`},
      after: 'message',
    },
    fromStranger: 'notFound',
  }),
  recordExport: given({notesUpTo: START}),
  quoteClosing: NO_INPUT,
  closeAccount: ({bookingId}) => ({
    input: {forfeited: [bookingId]},
    idsAreOwn: true,
  }),
  restoreAccount: NO_INPUT,

  matchTherapists: NO_INPUT,
  reopenMatches: NO_INPUT,
  browseTherapists: browsing(),
  browseAsVisitor: browsing({currency: 'MXN'}),
  readListingAsVisitor: ofPatientAsTherapist('accepted'),
  assistantReply: given({
    language: 'es',
    turns: [{role: 'user', text: 'Hola'}],
  }),

  listSlots: ofPatientAsTherapist('therapistUnavailable'),
  listSlotsAsVisitor: ofPatientAsTherapist('therapistUnavailable'),
  createHold: ({therapist, plan}) => ({
    input: {
      therapistId: therapist.id,
      startAt: plan.starts[0],
      planId: plan.planId,
      firstMeeting: true,
    },
    fromStranger: 'notFound',
  }),
  releaseHold: ofHold('notFound'),
  startPayment: ({hold}) => ({
    input: {bookingId: hold.bookingId, card: {savedRef: 'pm_card'}},
    fromStranger: 'holdExpired',
  }),
  startSavingCard: given({terms: TERMS}),
  confirmSavedCard: NO_INPUT,
  removeCard: NO_INPUT,
  confirmBooking: ofHold('holdExpired'),
  quoteCancellation: ofSession({}),
  cancelBooking: ofSession({refundMinor: 0}),
  giveBack: ofSession({amountMinor: 1, returnedMinor: 0}),
  readReceipt: ofSession({}),
  issueVideoToken: ofSession({}),
  checkIn: ofSession({visitId: 'visit', connectedMs: 0, present: true}),
  sayImHere: ofSession({}),
  listNewTimes: ofSession({}),
  moveBooking: ofSession({...MOVE, asProposed: false}),
  proposeTime: ofSession(MOVE),
  withdrawProposal: ofSession({}),
  askToKeepTime: ofSession({}),
  waitForHour: ofPatientAsTherapist('therapistUnavailable', {waiting: true}),

  proposePlan: ({plan}) => ({input: plan, fromStranger: 'notFound'}),
  offerSession: ({plan: {planId, patientId, starts, currency}}) => ({
    input: {planId, patientId, startAt: starts[0], priceMinor: 0, currency},
    fromStranger: 'notFound',
  }),
  previewTimeOff: given(DAYS_OFF),
  takeTimeOff: given({...DAYS_OFF, note: 'Vuelvo pronto.', seen: ['step']}),
  acceptPlan: ofPlan({}),
  skipPlanHour: ofPlan({at: START + 3 * DAY + HOUR}),
  endPlan: ofPlan({}),
  startAutoPay: ofPlan({terms: TERMS}),
  endAutoPay: ofPlan({}),

  listBusyTime: NO_INPUT,
  connectCalendar: given({serverAuthCode: 'code'}),
  syncCalendar: NO_INPUT,
  disconnectCalendar: NO_INPUT,
  readPayoutDetails: NO_INPUT,
  savePayoutDetails: given({...BANK_ACCOUNT, otherId: false, branch: ''}),

  submitProfile: given({
    name: 'Sara Quintero',
    photo: '/9j/AAAA',
    bio: 'Acompaño a personas adultas.',
    gender: null,
    specialties: ['anxiety'],
    languages: ['es'],
    price: '120.000',
    currency: 'COP',
    licenseCountry: 'CO',
    licenseNumber: '123456',
    showsLicense: true,
    practisingSince: '2018',
    approaches: ['emdr'],
    firstSession: 'Solo conversamos.',
    training: [{title: 'Maestría', school: 'Instituto', year: '2017'}],
  }),
  revertProfile: NO_INPUT,
  readMarket: NO_INPUT,
  readPlatformFee: NO_INPUT,
  uploadDocumentChunk: ({documentId}) => ({
    input: {
      documentId,
      name: 'licencia.pdf',
      size: PDF.length,
      index: 0,
      base64: PDF.toString('base64'),
    },
    idsAreOwn: true,
  }),
  removeDocument: ({documentId}) => ({input: {documentId}, idsAreOwn: true}),
  readDocumentChunk: ({patient, therapist, documentId}, role) =>
    role === 'verifier'
      ? {
          input: {therapistId: patient.id, documentId, index: 0},
          fromStranger: 'notFound',
        }
      : {
          input: {therapistId: therapist.id, documentId, index: 0},
          fromStranger: 'notAllowed',
        },
  openReview: ofPatientAsTherapist('notFound'),
  decideProfile: ofPatientAsTherapist('revisionChanged', {
    revision: 0,
    verdict: 'suspend',
    reason: 'Motivo',
  }),
  reportProfile: ofPatientAsTherapist('therapistUnavailable', {
    reason: 'misconduct',
  }),
  listReports: NO_INPUT,
  dismissReports: ({therapist, bookingId}) => ({
    input: {therapistId: therapist.id, ids: [bookingId]},
    idsAreOwn: true,
  }),

  listCases: ({bookingId}) => ({
    input: {list: 'open', after: {at: START, id: bookingId}},
    fromStranger: 'accepted',
  }),
  findOpenCases: ({bookingId}) => ({
    input: {caseIds: [bookingId]},
    fromStranger: 'accepted',
  }),
  readCase: ofNoCase({}),
  takeCase: ofNoCase({holderId: 'agent'}),
  giveCaseBack: ofNoCase({}),
  replyToCase: ofNoCase({
    messageId: 'message',
    party: 'opener',
    purpose: 'answer',
    text: 'Hola',
  }),
  decideCase: ofNoCase({
    outcome: 'resolved',
    remedy: {
      refundMinor: 1,
      coverMinor: 0,
      retryRefund: false,
      returnedMinor: 0,
    },
    reason: 'Motivo',
    reply: 'Hola',
    seenMessages: 0,
  }),
  startCase: ({strangers, bookingId}) => ({
    input: {requestId: 'request', personId: strangers.patient.id, bookingId},
    fromStranger: 'notFound',
  }),
  lookUp: given({search: 'AM-2027-000001'}),
  lookUpSession: ({hold}) => ({
    input: {bookingId: hold.bookingId},
    fromStranger: 'notFound',
  }),

  createInvitation: given({label: 'E. P.', code: '000000000000'}),
  withdrawInvitation: BY_CODE,
  previewInvitation: BY_CODE,
  acceptInvitation: BY_CODE,
  archivePatient: ofPartner('patient'),
  restorePatient: ofPartner('patient'),
  closeThread: ofPartner('therapist'),
  reopenThread: ofPartner('therapist'),

  readNotices: ({notices}) => ({
    input: {ids: notices.map(({id}) => id)},
    fromStranger: 'notAllowed',
  }),
  readAllNotices: given({upTo: START}),
};
