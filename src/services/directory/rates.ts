import {doc} from 'firebase/firestore';
import type {Rates} from '../../../domain/directory/rates';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

export const watchRates = ({backend}: Services) =>
  watchDocument<Rates>(doc(backend.db, 'rates', 'current'));
