import {serverNow} from '../../../services/core/clock';
import {hourChosen} from '../../../store/chosenHourSlice';
import {useListingAsVisitorQuery} from '../../../store/directory';
import {useAppDispatch} from '../../../store/hooks';
import type {ScreenProps} from '../../../types/routes';
import {NoProfile, SeeOthers} from './NoProfile';
import {TherapistProfileView} from './TherapistProfileView';

export function VisitorProfileScreen({
  navigation,
  route,
}: ScreenProps<'TherapistProfile'>) {
  const dispatch = useAppDispatch();
  const query = useListingAsVisitorQuery(route.params);
  const listing = query.currentData;

  return listing ? (
    <TherapistProfileView
      key={listing.id}
      listing={listing}
      whenFull={<SeeOthers />}
      onBook={slot => {
        dispatch(
          hourChosen({
            slot,
            name: listing.name,
            photo: listing.photo,
            chosenAt: serverNow(),
          }),
        );
        navigation.navigate('SignInToBook');
      }}
    />
  ) : (
    <NoProfile query={query} />
  );
}
