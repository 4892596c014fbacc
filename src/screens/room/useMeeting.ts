import {useSyncExternalStore} from 'react';
import type {Stay} from '../../services/call/room';

/** Signalling waits for each redraw that this causes, so only the parts that show it call it. */
export const useMeeting = ({state}: Stay) =>
  useSyncExternalStore(state.watch, state.get);
