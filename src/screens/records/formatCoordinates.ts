import type { Loc } from '../../domain/types';

/** Five decimals of a degree are about one metre. */
const DECIMAL_COUNT = 5;

/** Returns "52.52001, 13.40495 (±8 m)". Map apps expect the decimal point in every language. */
export function formatCoordinates({ lat, lng, accuracyM }: Loc): string {
  const accuracy = `±${Math.ceil(accuracyM)}\u00A0m`;
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)} (${accuracy})`;
}
