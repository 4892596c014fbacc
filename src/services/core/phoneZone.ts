import {knownZone} from '../../../domain/core/zones';

/** Some phones name only an offset, such as `GMT-05:00`, and some nothing at all. */
export const readPhoneZone = (): string =>
  knownZone(Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC');
