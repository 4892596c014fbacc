/** One reading of a connection. The packet counts are totals since it began. */
interface Reading {
  packetsReceived: number;
  packetsLost: number;
  /** The share of our packets that the other side last reported missing. */
  sentLoss: number;
  roundTripSeconds: number;
}

interface Quality {
  poor: boolean;
  /** Rises with each bad reading and falls with each good one. */
  badReadings: number;
  last: Reading | null;
}

export const UNMEASURED: Quality = {poor: false, badReadings: 0, last: null};

const BAD_LOSS = 0.08;
const BAD_ROUND_TRIP_SECONDS = 0.7;
const READINGS_TO_CHANGE = 3;

function isBad(before: Reading, now: Reading): boolean {
  const lost = Math.max(0, now.packetsLost - before.packetsLost);
  const received = Math.max(0, now.packetsReceived - before.packetsReceived);
  return (
    lost > BAD_LOSS * (lost + received) ||
    now.sentLoss > BAD_LOSS ||
    now.roundTripSeconds > BAD_ROUND_TRIP_SECONDS
  );
}

/** It takes three readings to change the verdict either way, so the warning does not flicker. */
export function judgeQuality(before: Quality, reading: Reading): Quality {
  const step = isBad(before.last ?? reading, reading) ? 1 : -1;
  const badReadings = Math.min(
    READINGS_TO_CHANGE,
    Math.max(0, before.badReadings + step),
  );
  return {
    poor: before.poor ? badReadings > 0 : badReadings === READINGS_TO_CHANGE,
    badReadings,
    last: reading,
  };
}
