import {randomBytes} from '@noble/hashes/utils.js';
import {
  RANDOM_LETTERS,
  codeFrom,
} from '../../../../domain/record/patients/invitationCode';

export const drawCode = (): string => codeFrom(randomBytes(RANDOM_LETTERS));
