import {doc} from 'firebase/firestore';
import type {User} from '../../../domain/account/user';
import {currentUserId} from './backend';
import type {Services} from './services';
import {watchDocument} from './watch';

export const watchOwnAccount = ({backend}: Pick<Services, 'backend'>) =>
  watchDocument<User>(doc(backend.db, 'users', currentUserId(backend)));
