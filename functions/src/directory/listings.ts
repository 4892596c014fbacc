import type {Listing} from '../../../domain/directory/listing';
import {defineCollection} from '../core/collection';

export const listings = defineCollection<Listing>('therapistListings');
