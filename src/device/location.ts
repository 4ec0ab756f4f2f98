export const LOCATION_TIMEOUT_MS = 8_000;

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** ISO 8601, UTC. */
  capturedAt: string;
}

export interface Locator {
  /**
   * Takes one fresh foreground fix and never prompts. Resolves with null after
   * `LOCATION_TIMEOUT_MS` or on any failure.
   */
  getFix(): Promise<LocationFix | null>;
}
