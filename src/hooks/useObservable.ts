import {useSyncExternalStore} from 'react';
import type {Observable} from '../services/core/observable';

export const useObservable = <Value>({watch, get}: Observable<Value>): Value =>
  useSyncExternalStore(watch, get);
