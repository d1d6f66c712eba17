export interface IClock {
  getNowMs(): number;
  /** The current IANA zone. Hermes caches its own, so `Date` and luxon's default go stale. */
  getZone(): string;
}
