import {z} from 'zod';
import {LANGUAGES, type Language} from '../../core/language';
import {questionSchema, type Form, type Question} from '../../core/forms/form';
import {en} from './text/en';
import {es} from './text/es';
import {pt} from './text/pt';

export const CONSENT_MAX = 10_000;
/** In characters of JSON. */
export const QUESTIONS_MAX = 12_000;

/**
 * Of our own wording and questions. A therapist's phone files only a form that it can build
 * again, so a released edition never changes: a change is a further edition beside it.
 */
export const EDITION = 1;

const WORDS = {es, en, pt};

/** What a therapist asks of their patients, beyond what we start them with. */
export interface IntakeOffer {
  version: number;
  consent: Partial<Record<Language, string>>;
  questions: Question[];
}

export const STARTING_INTAKE_OFFER: IntakeOffer = {
  version: 0,
  consent: {},
  questions: [],
};

/** `intakeOffers/{therapistId}_{version}`. The questions are JSON, whose size the rules can check. */
export type StoredIntakeOffer = Omit<IntakeOffer, 'questions'> & {
  questions: string;
};

export const intakeOfferIn = ({
  version,
  consent,
  questions,
}: StoredIntakeOffer): IntakeOffer => ({
  version,
  consent,
  questions: z.array(questionSchema).catch([]).parse(parseOrNull(questions)),
});

function parseOrNull(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

type Words = typeof es;

type Asked = Pick<Question, 'type' | 'required'> & {
  options?: keyof Words['options'];
};

const SECTIONS = {
  identity: {
    fullName: {type: 'line', required: true},
    documentType: {options: 'documentType', required: true},
    documentNumber: {type: 'document', required: true},
    birthDate: {type: 'birthDate', required: true},
    sex: {options: 'sex', required: true},
    civilStatus: {options: 'civilStatus'},
  },
  home: {
    city: {type: 'line', required: true},
    address: {type: 'line'},
    phone: {type: 'phone', required: true},
    occupation: {type: 'line'},
    insurer: {type: 'line'},
  },
  reason: {reason: {required: true}, since: {options: 'since'}, hopes: {}},
  health: {
    earlierTherapy: {options: 'yesOrNo'},
    history: {},
    takesMedication: {options: 'yesOrNo', required: true},
    medication: {},
    substances: {type: 'line'},
  },
  contact: {
    contactName: {type: 'line'},
    contactRelation: {type: 'line'},
    contactPhone: {type: 'phone'},
    responsible: {type: 'line'},
  },
  matching: {
    answeredOn: {type: 'date'},
    mood: {options: 'badToGood'},
    anxiety: {options: 'amount'},
    sleep: {options: 'badToGood'},
    mainConcern: {options: 'concern'},
    secondConcern: {options: 'concern'},
  },
} satisfies Record<string, Partial<Record<keyof Words['questions'], Asked>>>;

function questionsIn(section: keyof typeof SECTIONS, words: Words): Question[] {
  const hints: Record<string, string> = words.hints;
  return Object.entries<Asked>(SECTIONS[section]).map(
    ([id, {options, ...asked}]) => ({
      ...asked,
      id,
      text: words.questions[id as keyof Words['questions']],
      hint: hints[id],
      section: words.sections[section],
      options:
        options &&
        Object.entries(words.options[options]).map(([option, label]) => ({
          id: option,
          label,
        })),
    }),
  );
}

export function intakeFormOf(
  offer: IntakeOffer,
  language: Language,
  withMatching = false,
): Form {
  const words = WORDS[language];
  const ours = ['identity', 'home', 'reason', 'health', 'contact'] as const;
  return {
    id: 'intake',
    title: words.intake,
    questions: [
      ...ours.flatMap(section => questionsIn(section, words)),
      ...offer.questions.map(question => ({
        ...question,
        id: `own-${question.id}`,
        section: words.sections.own,
      })),
      ...(withMatching ? questionsIn('matching', words) : []),
    ],
  };
}

export const startingConsent = (language: Language): string =>
  WORDS[language].consent.paragraphs.join('\n\n');

/** A therapist's own terms in another language come before ours, which they may have rejected. */
export const consentLanguageFor = (
  {consent}: Pick<IntakeOffer, 'consent'>,
  language: Language,
): Language =>
  [language, ...LANGUAGES].find(one => consent[one] !== undefined) ?? language;

export function consentFormOf(offer: IntakeOffer, language: Language): Form {
  const {title, decision, accept, name} = WORDS[language].consent;
  return {
    id: 'consent',
    title,
    text:
      offer.consent[consentLanguageFor(offer, language)] ??
      startingConsent(language),
    questions: [
      {
        id: 'decision',
        text: decision,
        type: 'choices',
        options: [{id: 'accept', label: accept}],
        required: true,
      },
      {id: 'name', text: name, type: 'line', required: true},
    ],
  };
}
