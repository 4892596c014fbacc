import {useAppSelector} from '../store/store';

/** An item of a list that another screen has already loaded, whatever that screen asked for. */
export const useListed = <Answer, Item extends {id: string}>(
  endpoint: string,
  itemsOf: (answer: Answer) => Item[],
  itemId: string | undefined,
): Item | undefined =>
  useAppSelector(({api}) =>
    Object.values(api.queries)
      .flatMap(query =>
        query?.endpointName === endpoint && query.data
          ? itemsOf(query.data as Answer)
          : [],
      )
      .find(({id}) => id === itemId),
  );
