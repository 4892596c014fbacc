import {z} from 'zod';
import {
  createHoldCall,
  type WantedSlot,
} from '../../../domain/booking/checkout';
import {DAY} from '../../../domain/core/time';
import type {Listing} from '../../../domain/directory/listing';
import {serverNow} from '../core/clock';
import type {Services} from '../core/services';
import {readStored} from '../core/stored';

/** What a visitor asked to book, and with whom. Nothing holds it for them. */
export interface ChosenHour extends Pick<Listing, 'name' | 'photo'> {
  slot: WantedSlot;
  chosenAt: number;
}

/** Not sealed, because it comes before the account and its key. One that is over a day old is deleted when read. */
const KEY = 'chosenHour.v1';

export const keepChosenHour = ({storage}: Services, hour: ChosenHour | null) =>
  hour ? storage.setItem(KEY, JSON.stringify(hour)) : storage.removeItem(KEY);

export async function readChosenHour(
  services: Services,
): Promise<ChosenHour | null> {
  const shape = z.object({
    slot: createHoldCall.input,
    name: z.string(),
    chosenAt: z.number().min(serverNow() - DAY),
  });
  return readStored(services.storage, KEY, {shape});
}
