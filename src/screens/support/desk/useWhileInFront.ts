import {useIsFocused} from '@react-navigation/native';

/** Options for a query that is asked anew whenever its screen comes to the front, and never from behind: the audit log holds only what was looked at. */
export const useWhileInFront = () => ({
  skip: !useIsFocused(),
  refetchOnMountOrArgChange: true,
});
