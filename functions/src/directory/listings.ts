import type {Listing} from '../../../domain/therapist/listing';
import {defineCollection} from '../core/collection';

export const listings = defineCollection<Listing>('therapistListings');
