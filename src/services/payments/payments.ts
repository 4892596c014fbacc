import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {PatientPayment, Payment} from '../../../domain/payments/payment';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument, watchQuery} from '../core/watch';

/** For its therapist. */
export const watchPayment = ({backend}: Services, id: string) =>
  watchDocument<Payment>(doc(backend.db, 'payments', id));

export const watchPatientPayment = ({backend}: Services, id: string) =>
  watchDocument<PatientPayment>(doc(backend.db, 'patientPayments', id));

/** A patient has one hold, and so at most one. */
export const watchPendingPayments = ({backend}: Services) =>
  watchQuery<PatientPayment>(
    query(
      collection(backend.db, 'patientPayments'),
      where('patientId', '==', currentUserId(backend)),
      where('status', '==', 'pending'),
      limit(1),
    ),
  );

/** The patient's latest charges. An attempt that charged nothing is left out. */
export const watchPayments = ({backend}: Services, count: number) =>
  watchQuery<PatientPayment>(
    query(
      collection(backend.db, 'patientPayments'),
      where('patientId', '==', currentUserId(backend)),
      where('paidAt', '>', 0),
      orderBy('paidAt', 'desc'),
      limit(count),
    ),
  );
