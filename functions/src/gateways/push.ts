import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';
import type {Notice, NoticeContent} from '../../../domain/notices/notice';
import {defineCollection} from '../core/collection';

export const notifications = defineCollection<Notice>('notifications');

export type Push = NoticeContent &
  Pick<Notice, 'userId' | 'createdAt'> & {
    /** What it is about, such as a date or a booking's id. A person gets each kind once for an occasion. */
    occasion: string;
  };

export interface PushGateway {
  send(push: Push): Promise<void>;
}

/** There is no push vendor: the app listens for these documents. */
export const firestorePush = (db: Firestore): PushGateway => ({
  async send({occasion, ...notice}) {
    const id = `${notice.userId}_${notice.kind}_${occasion}`;
    await notifications(db)
      .doc(id)
      .create({...notice, id})
      .catch((failure: {code?: GrpcStatus}) => {
        if (failure.code !== GrpcStatus.ALREADY_EXISTS) {
          throw failure;
        }
      });
  },
});
