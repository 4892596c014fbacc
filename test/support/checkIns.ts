import {randomUUID} from 'node:crypto';
import {MINUTE} from '../../domain/core/time';

/**
 * The check-ins that rooms send, in order of time. A visit is `[side, from, to, connectedFrom,
 * connectedTo]` in minutes from the start; the connection, if any, lasts to its end unless said.
 */
export const checkInsOf = (visits, everyMinutes = 1) =>
  visits
    .flatMap(([side, from, to, connectedFrom = to, connectedTo = to]) => {
      const visitId = randomUUID();
      const count = Math.ceil((to - from) / everyMinutes) + 1;
      return Array.from({length: count}, (_, index) => {
        const minute = Math.min(to, from + index * everyMinutes);
        const connected = Math.min(minute, connectedTo) - connectedFrom;
        const connectedMs = Math.round(Math.max(0, connected) * MINUTE);
        const after = Math.round(minute * MINUTE);
        return {after, side, visitId, connectedMs, present: true};
      });
    })
    .sort((a, b) => a.after - b.after);
