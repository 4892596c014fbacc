import {z} from 'zod';
import {languageSchema, type Language} from '../core/language';
import {defineCall} from '../core/serverCall';
import {lengthOf} from '../core/text';
import type {ContentOf} from '../sealing/lists';

/** Characters in one turn, the patient's or the assistant's. */
export const TURN_MAX = 2000;
const RECENT_TURNS = 11;
export const REPLIES_PER_HOUR = 60;

const turnSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  text: z
    .string()
    .trim()
    .min(1)
    .max(2 * TURN_MAX, {abort: true})
    .refine(text => lengthOf(text) <= TURN_MAX),
});
export type Turn = z.infer<typeof turnSchema>;

/** The message that a patient asks to have answered. */
export interface PatientMessage {
  id: string;
  text: string;
}

interface Line {
  id: string;
  content: ContentOf<{collection: 'assistantMessages'}> | null;
}

/**
 * A question, after those turns of the history (oldest first) that were written
 * or answered under the consent that stands now. No other turn leaves the phone.
 */
export function turnsFor(
  question: PatientMessage,
  history: Line[],
  grantedAt: number,
): Turn[] {
  const consented = new Set(
    history.flatMap(({id, content}) =>
      content?.grantedAt === grantedAt ? [id, content.replyTo] : [],
    ),
  );
  const earlier = history.flatMap(({id, content}) =>
    content && id !== question.id && consented.has(id)
      ? {role: content.role, text: content.text}
      : [],
  );
  return [
    ...earlier.slice(1 - RECENT_TURNS),
    {role: 'user', text: question.text},
  ];
}

interface Reply {
  text: string;
  crisisFlag: boolean;
}

/** The handler counts the model's lower limit itself, after it has looked for a crisis. */
export const assistantReplyCall = defineCall<Reply>()({
  name: 'assistantReply',
  roles: ['patient'],
  input: z.strictObject({
    language: languageSchema,
    /** Oldest first, ending with the one to answer. */
    turns: z
      .array(turnSchema)
      .max(RECENT_TURNS)
      .refine(turns => turns[turns.length - 1]?.role === 'user'),
  }),
});

const CARING_WORDS: Record<Language, string> = {
  es: 'Gracias por contármelo. Lo que describes es serio y merece la ayuda de una persona ahora mismo. Si tú o alguien más corre peligro, llama a uno de estos números. Si puedes, pide a alguien de confianza que te acompañe.',
  en: 'Thank you for telling me. What you describe is serious, and deserves a person’s help right now. If you or someone else is in danger, call one of these numbers. If you can, ask someone you trust to be with you.',
  pt: 'Agradeço por me contar. O que você descreve é sério e merece a ajuda de uma pessoa agora mesmo. Se você ou alguém corre perigo, ligue para um destes números. Se puder, peça a alguém de confiança que fique com você.',
};

/** The only answer to a crisis, whoever noticed it. A model never words this one. */
export const crisisReply = (language: Language): Reply => ({
  text: CARING_WORDS[language],
  crisisFlag: true,
});
