import {useSyncExternalStore} from 'react';
import type {observable} from '../services/core/observable';

export const useObservable = <Value>({
  watch,
  get,
}: ReturnType<typeof observable<Value>>): Value =>
  useSyncExternalStore(watch, get);
