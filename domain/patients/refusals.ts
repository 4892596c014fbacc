export type InvitationRefusal =
  | 'invitationUnknown'
  | 'invitationExpired'
  | 'invitationUsed'
  | 'invitationWithdrawn'
  | 'tooManyInvitations'
  | 'profileNotListed';
