import type {Booking} from '../../../domain/booking/booking';
import {defineCollection} from '../core/collection';

export const bookings = defineCollection<Booking>('bookings');
