import {observable} from './observable';

export type Trouble = 'draft' | 'payment' | 'settings' | 'editRefused';

/** What went wrong while no screen was waiting for it, and that the person is yet to be told. */
export const troubles = observable<Trouble[]>([]);

export const reportTrouble = (trouble: Trouble): void =>
  troubles.set([...new Set([...troubles.get(), trouble])]);
