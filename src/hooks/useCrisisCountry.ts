import type {Residence} from '../../domain/core/places';
import {useAppSelector} from '../store/hooks';
import {usePhoneChoices} from './usePreferences';
import {useHomeCountry} from './useHomeCountry';

/** Whose numbers to show. A picked country stands while the phone stays in the same time zone, so it does not follow anyone home from a trip. */
export function useCrisisCountry() {
  const home = useHomeCountry();
  const timeZone = useAppSelector(state => state.phone.timeZone);
  const {crisisPlace, choose} = usePhoneChoices();

  return {
    country: crisisPlace?.timeZone === timeZone ? crisisPlace.country : home,
    pick: (country: Residence) => choose({crisisPlace: {country, timeZone}}),
    /** For when the person names their country elsewhere, which is then their latest word. */
    forget: () => choose({crisisPlace: undefined}),
  };
}
