import {createHash} from 'node:crypto';
import {CASELOAD} from '../../../../dev/samples/caseload';
import {answersOf} from '../../../../dev/samples/intakeAnswers';
import {consentTo, intakeTo} from '../../../../dev/samples/intakes';
import {LANGUAGES} from '../../../../domain/core/language';
import {DAY} from '../../../../domain/core/time';
import {SPECIALTIES} from '../../../../domain/directory/listing';
import {maxLengthOf, readAnswers} from '../../../../domain/core/forms/answers';
import {MOST_QUESTIONS} from '../../../../domain/core/forms/ownQuestions';
import {copiesOf} from '../../../../domain/record/intake/copies';
import {detailsAfter} from '../../../../domain/record/intake/emergency';
import {
  STARTING_INTAKE_OFFER,
  consentFormOf,
  intakeFormOf,
  intakeOfferIn,
} from '../../../../domain/record/intake/offer';
import {
  SUBMISSION_MAX,
  asksForIntake,
  isNews,
} from '../../../../domain/record/intake/submission';
import {SEALED_COLLECTIONS} from '../../../../domain/sealing/collections';

const OFFER = {version: 1, consent: {es: 'Mis términos'}, questions: []};
const CONSENT = consentTo(OFFER, 'Ana Paz');
const INTAKE = intakeTo(OFFER, answersOf(CASELOAD[0]));
const WITHDRAWAL = {kind: 'withdrawal'};

const kindsFiled = (...sent) =>
  copiesOf(
    sent.map((content, at) => ({id: `${at}`, at, content})),
    [OFFER],
  ).map(({content}) => content.kind);

test('a released edition keeps its wording, or phones of two releases could not file each other’s forms', () => {
  const forms = LANGUAGES.map(language => [
    intakeFormOf(STARTING_INTAKE_OFFER, language, true),
    consentFormOf(STARTING_INTAKE_OFFER, language),
  ]);

  expect(createHash('sha256').update(JSON.stringify(forms)).digest('hex')).toBe(
    '65af4e9382b2b23f102057dd6c912f63e5b41fed08032e4ce50d3770811a1ca3',
  );
});

test('the intake has an option for every concern of the questionnaire', () => {
  const {options} = intakeFormOf(OFFER, 'es', true).questions.at(-1);
  expect(options.map(({id}) => id)).toEqual(SPECIALTIES);
});

test('a therapist’s own terms are never swapped for ours in another language', () => {
  expect(consentFormOf(OFFER, 'en').text).toBe('Mis términos');
  expect(consentFormOf(STARTING_INTAKE_OFFER, 'en').text).toContain(
    'Remote care',
  );
});

test.each([
  ['another text', {...CONSENT, form: {...CONSENT.form, text: 'Es gratis'}}],
  ['another title', {...CONSENT, form: {...CONSENT.form, title: 'Alta'}}],
  ['our text in place of theirs', consentTo(STARTING_INTAKE_OFFER, 'Ana Paz')],
  ['an intake passed off as a consent', {...INTAKE, kind: 'consent'}],
  ['no name', consentTo(OFFER, ' \u200b')],
  ['a name that runs on into terms', consentTo(OFFER, 'a'.repeat(201))],
  ['no tick', {...CONSENT, answers: {name: 'Ana', decision: ['other']}}],
  [
    'an answer to no question',
    {...INTAKE, answers: {...INTAKE.answers, plan: 'Alta'}},
  ],
  [
    'a question of its own',
    intakeTo(
      {...OFFER, questions: [{id: 'q', text: '¿Gratis?'}]},
      INTAKE.answers,
    ),
  ],
])('a form with %s is not filed', (_, forged) => {
  expect(kindsFiled(INTAKE, forged, CONSENT)).toEqual(['intake', 'consent']);
});

test('a withdrawal is filed once for each consent, even one that does not open', () => {
  expect(
    kindsFiled(null, WITHDRAWAL, null, WITHDRAWAL, CONSENT, WITHDRAWAL),
  ).toEqual(['withdrawal', 'consent', 'withdrawal']);
});

test('the longest intake can be sent and filed', () => {
  const questions = Array.from({length: MOST_QUESTIONS}, (_, id) => ({
    id: `${id}`,
    text: 'ñ'.repeat(200),
  }));
  const {form} = intakeTo({...OFFER, questions}, {});
  const answers = form.questions.map(one => [
    one.id,
    '😀'.repeat(maxLengthOf(one)),
  ]);

  expect(Buffer.byteLength(JSON.stringify({form, answers}))).toBeLessThan(
    6 * SUBMISSION_MAX,
  );
  expect(SUBMISSION_MAX).toBeLessThan(
    SEALED_COLLECTIONS.clinicalNotes.characters,
  );
});

test('damaged questions leave the rest of an offer usable', () => {
  for (const questions of ['{', '[1]']) {
    expect(intakeOfferIn({...OFFER, questions})).toEqual(OFFER);
  }
});

test('every sample intake is one that the form would have sent', () => {
  for (const regular of CASELOAD) {
    const {problems} = readAnswers(INTAKE.form.questions, answersOf(regular), {
      home: 'CO',
      today: '2027-01-09',
    });
    expect(problems).toEqual({});
  }
});

test('an intake adds to the emergency details, and takes nothing from them', () => {
  const contact = {name: 'Ana', number: '+57 300 1234567'};
  const given = {country: 'MX', address: 'La oficina', contact};
  const answers = {
    city: 'Cali',
    contactName: 'Leo',
    contactPhone: '+34 612345678',
  };

  expect(detailsAfter({city: 'Cali'}, given, 'CO')).toBeNull();
  expect(detailsAfter(answers, given, 'CO')).toEqual({
    ...given,
    contact: {name: 'Leo', number: '+34 612345678'},
  });
  expect(detailsAfter({city: 'Cali'}, null, 'CO')).toEqual({
    country: 'CO',
    address: 'Cali',
    contact: null,
  });
});

const NOW = 100 * DAY;

test.each([
  [{nextSessionAt: NOW + DAY}, true],
  [{invited: true}, true],
  [{lastSessionAt: NOW - DAY}, true],
  [{}, false],
  [{invited: true, lastSessionAt: NOW - 31 * DAY}, false],
  [{invited: true, archived: true}, false],
  [{nextSessionAt: NOW + DAY, blockedAt: 1}, false],
])('with %j, Home asks: %s', (thread, asks) => {
  expect(
    asksForIntake({nextSessionAt: null, lastSessionAt: null, ...thread}, NOW),
  ).toBe(asks);
});

test('a session settles an unread intake, but neither a risk nor a withdrawal', () => {
  expect(
    ['intake', 'risk', 'withdrawal'].filter(kind =>
      isNews({kind, sentAt: NOW - 2 * DAY}, {lastSessionAt: NOW - DAY}, NOW),
    ),
  ).toEqual(['risk', 'withdrawal']);
});
