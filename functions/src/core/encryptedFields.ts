import type {DocumentData} from 'firebase-admin/firestore';

export interface EncryptedFields {
  /** Each holds what `encrypt` gave, as bytes or as base64 text. */
  fields: `encrypted${string}`[];
  /** The path that they were encrypted for, when they are a copy from another document. */
  copiedFrom?(document: DocumentData): string;
}

/**
 * Everything that the server encrypts, by collection. A key rotation works
 * through this table, so `encrypt` refuses a collection that it lacks.
 */
export const ENCRYPTED_FIELDS: Record<string, EncryptedFields> = {
  calendarTokens: {fields: ['encrypted']},
  caseMessages: {fields: ['encryptedText']},
  chunks: {fields: ['encrypted']},
  creditors: {fields: ['encryptedContact']},
  keyProofs: {fields: ['encrypted']},
  payoutDetails: {fields: ['encryptedAccount']},
  payouts: {
    fields: ['encryptedAccount'],
    copiedFrom: ({therapistId}) => `payoutDetails/${therapistId}`,
  },
  supportCases: {fields: ['encryptedText', 'encryptedNote']},
};
