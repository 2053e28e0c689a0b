export interface Position {
  lat: number;
  lng: number;
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Needs the location permission. Resolves to null on any failure or timeout. */
  getPosition: () => Promise<Position | null>;
}
