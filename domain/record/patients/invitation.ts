import {z} from 'zod';
import {defineCall} from '../../core/serverCall';
import {typedLine} from '../../core/text';
import type {Listing} from '../../directory/listing';
import {codeSchema} from './invitationCode';

export const INVITATION_DAYS = 14;
export const MOST_OPEN_INVITATIONS = 100;

/** `invitations/{id}`, where the id is the code. */
export interface Invitation {
  id: string;
  therapistId: string;
  /** The therapist's reminder of whom it is for. It is erased once the invitation is used or withdrawn. */
  label: string;
  /** An expired one stays `open`. */
  status: 'open' | 'accepted' | 'withdrawn';
  /** Whoever accepted it. */
  patientId: string | null;
  createdAt: number;
  expiresAt: number;
}

export const createInvitationCall = defineCall<Invitation>()({
  name: 'createInvitation',
  roles: ['therapist'],
  input: z.strictObject({
    label: typedLine('account.nameTooLong').max(80, 'account.nameTooLong'),
    /** The phone draws it, so that a retry makes no second invitation. */
    code: codeSchema,
  }),
  hourlyLimit: 200,
});

const byCode = z.strictObject({code: codeSchema});

export const withdrawInvitationCall = defineCall()({
  name: 'withdrawInvitation',
  roles: ['therapist'],
  whileSuspended: true,
  input: byCode,
  hourlyLimit: 200,
});

/** Low enough that a code cannot be guessed. */
const TRIES_AN_HOUR = 20;

export interface InvitationPreview {
  listing: Listing;
  /** The caller has accepted it already. */
  accepted: boolean;
}

/** Says who invites, and uses nothing up. */
export const previewInvitationCall = defineCall<InvitationPreview>()({
  name: 'previewInvitation',
  roles: ['patient'],
  input: byCode,
  hourlyLimit: TRIES_AN_HOUR,
});

export const acceptInvitationCall = defineCall()({
  name: 'acceptInvitation',
  roles: ['patient'],
  input: byCode,
  hourlyLimit: TRIES_AN_HOUR,
});
