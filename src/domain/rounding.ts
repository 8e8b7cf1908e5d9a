// Binary floating point stores 13.4 × 0.075 just below 1.005. This margin moves such a value back over the boundary.
const FLOAT_ERROR_MARGIN = 1e-7;

/** Rounds to `digits` decimals, with halves away from zero. Never returns -0. */
export function roundHalfUp(value: number, digits: number): number {
  const scale = 10 ** digits;
  const magnitude = Math.round(Math.abs(value) * scale + FLOAT_ERROR_MARGIN) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Rounds a non-negative `value` down to an integer, reading 56.99999999999999 as 57. */
export function roundDown(value: number): number {
  return Math.floor(roundHalfUp(value, 6));
}
