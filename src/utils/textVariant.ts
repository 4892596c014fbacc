import {isFree} from '../../domain/booking/booking';

/** Options for `t`. For a free session they choose a text's `_free` variant, where it has one. */
export const textVariantOf = (session: {
  priceMinor?: number;
}): Record<never, never> => (isFree(session) ? {context: 'free'} : {});
