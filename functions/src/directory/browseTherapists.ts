import {
  BROWSE_PAGE,
  browseTherapistsCall,
  filterBy,
  placeOf,
  soonestFirst,
  type Offer,
} from '../../../domain/directory/browse';
import {handle} from '../core/endpoint';
import {readCurrentOffers, readRows} from './rows';

export const browseTherapists = handle(
  browseTherapistsCall,
  async (context, _patient, {after, ...filters}) => {
    const {db, now} = context;
    const asOf = after?.asOf ?? now();
    const wanted = filterBy(filters, now());
    const places = (await readRows(db, asOf))
      .filter(wanted)
      .map(placeOf)
      .filter(place => !after || soonestFirst(after, place) < 0)
      .sort(soonestFirst);

    const offers: Offer[] = [];
    let seen = 0;
    // Loops again only when a row turns out to be stale.
    while (offers.length < BROWSE_PAGE && seen < places.length) {
      const ids = places
        .slice(seen, seen + BROWSE_PAGE - offers.length)
        .map(({id}) => id);
      const current = await readCurrentOffers(context, ids, now());
      offers.push(
        ...current.filter(({row}) => wanted(row)).map(({offer}) => offer),
      );
      seen += ids.length;
    }

    const last = seen < places.length ? places[seen - 1] : undefined;
    return {offers, next: last ? {...last, asOf} : null};
  },
);
