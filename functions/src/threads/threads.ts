import type {Thread} from '../../../domain/thread';
import {defineCollection} from '../core/collection';

export const threads = defineCollection<Thread>('threads');
