/** `threads/{id}`: the link between a therapist and a patient, which their first paid session makes. */
export interface Thread {
  id: string;
  patientId: string;
  patientName: string;
  therapistId: string;
  therapistName: string;
  createdAt: number;
  /** The thread's creation until someone writes. */
  lastMessageAt: number;
}

export const threadIdOf = ({
  therapistId,
  patientId,
}: Pick<Thread, 'therapistId' | 'patientId'>): string =>
  `${therapistId}_${patientId}`;
