/** A notice names what happened. The device words it, in its reader's language and zone. */
export type NoticeContent = {kind: 'lowAvailability'; params: {days: number}};

/** `notifications/{id}` */
export type Notice = NoticeContent & {
  id: string;
  userId: string;
  createdAt: number;
};
