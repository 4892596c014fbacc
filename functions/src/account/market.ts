import {
  marketOf,
  marketRefusalOf,
  readMarketCall,
  type Dealing,
} from '../../../domain/core/market';
import {Refusal} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';

export const readMarket = handle(readMarketCall, async ({settings}) =>
  marketOf(settings),
);

export const isInMarket = ({settings}: Context, dealing: Dealing): boolean =>
  marketRefusalOf(marketOf(settings), dealing) === null;

export function requireInMarket({settings}: Context, dealing: Dealing): void {
  const refusal = marketRefusalOf(marketOf(settings), dealing);
  if (refusal) {
    throw new Refusal(refusal);
  }
}
