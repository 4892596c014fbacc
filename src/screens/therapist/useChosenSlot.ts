import {useState} from 'react';

/** The choice goes when its hour is taken or passes. */
export function useChosenSlot(slots: number[] | undefined, now: number) {
  const [tapped, choose] = useState<number>();
  return [slots?.find(slot => slot === tapped && slot > now), choose] as const;
}
