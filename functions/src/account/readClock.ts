import {readClockCall} from '../../../domain/core/clock';
import {handle} from '../core/endpoint';

export const readClock = handle(readClockCall, async ({now}) => now());
