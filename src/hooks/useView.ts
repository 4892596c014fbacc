import type {Observable} from '../services/core/observable';
import type {ViewState} from '../services/sealing/sync/view';
import {useObservable} from './useObservable';
import {useOnline} from './useOnline';

interface View<Shown> {
  state: Observable<ViewState<Shown>>;
  retry(): unknown;
}

/** A view of the phone's copy, and a way to hand what it shows to `Loaded`. */
export function useView<Shown>({state, retry}: View<Shown>) {
  const online = useOnline();
  const shown = useObservable(state);
  const {isReading = false, failure} = shown;

  return {
    ...shown,
    queryOf: <Data>(data: Data | undefined) => ({
      data,
      currentData: data,
      error: failure,
      isReading,
      /** There is nothing yet, and something can still come. */
      isLoading: !data && (isReading || (online && !failure)),
      refetch: retry,
    }),
  };
}
