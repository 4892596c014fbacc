// One printable character for each weight, which costs one byte in the app.
const ZERO = 'O'.charCodeAt(0);
const LEVELS = 47;
/** A weight is the square of its level times this: finest near zero, where most are. */
const UNIT = 0.01;

export const packWeight = (weight: number): string =>
  String.fromCharCode(
    ZERO +
      Math.sign(weight) *
        Math.min(LEVELS, Math.round(Math.sqrt(Math.abs(weight) / UNIT))),
  );

export function unpackWeight(packed: string, at: number): number {
  const level = packed.charCodeAt(at) - ZERO;
  return level * Math.abs(level) * UNIT;
}
