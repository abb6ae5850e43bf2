export interface Telephony {
  /** Opens the dialler with `digits`, which may start with `+`. Rejects on a device that cannot call. */
  dialNumber(digits: string): Promise<void>;
  /** The ISO 3166-1 alpha-2 code in the device's region setting, or null if it has none. */
  getRegionCode(): string | null;
}
