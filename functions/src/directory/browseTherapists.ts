import type {z} from 'zod';
import {currencyOf} from '../../../domain/core/places';
import {bandsIn} from '../../../domain/directory/bands';
import {
  BROWSE_PAGE,
  browseAsVisitorCall,
  browseTherapistsCall,
  filterBy,
  placeOf,
  soonestFirst,
  type BrowsePage,
  type ListedTherapist,
} from '../../../domain/directory/browse';
import {readListingAsVisitorCall} from '../../../domain/directory/listing';
import {isInMarket} from '../account/market';
import {listings} from '../collections';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readRates} from './rates/table';
import {readCurrentTherapists, readRows} from './rows';

async function readPage(
  context: Context,
  {after, currency, ...filters}: z.infer<typeof browseAsVisitorCall.input>,
): Promise<BrowsePage> {
  const {db, now} = context;
  const asOf = after?.asOf ?? now();
  const [rows, rates] = await Promise.all([readRows(db, asOf), readRates(db)]);
  const wanted = filterBy(filters, bandsIn(currency, rates), now());
  const places = rows
    .filter(wanted)
    .map(placeOf)
    .filter(place => !after || soonestFirst(after, place) < 0)
    .sort(soonestFirst);

  const therapists: ListedTherapist[] = [];
  let seen = 0;
  // Loops again only when a row turns out to be stale.
  while (therapists.length < BROWSE_PAGE && seen < places.length) {
    const ids = places
      .slice(seen, seen + BROWSE_PAGE - therapists.length)
      .map(({id}) => id);
    const current = await readCurrentTherapists(context, ids, now());
    therapists.push(
      ...current.filter(({row}) => wanted(row)).map(({therapist}) => therapist),
    );
    seen += ids.length;
  }

  const last = seen < places.length ? places[seen - 1] : undefined;
  return {offers: therapists, next: last ? {...last, asOf} : null};
}

export const browseTherapists = handle(
  browseTherapistsCall,
  (context, {country}, input) =>
    readPage(context, {...input, currency: currencyOf(country)}),
);

export const browseAsVisitor = handle(
  browseAsVisitorCall,
  (context, _visitor, input) => readPage(context, input),
);

export const readListingAsVisitor = handle(
  readListingAsVisitorCall,
  async (context, _visitor, {therapistId}) => {
    const listing = (await listings(context.db).doc(therapistId).get()).data();
    return listing && isInMarket(context, listing) ? listing : null;
  },
);
