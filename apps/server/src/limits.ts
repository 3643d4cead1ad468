export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const MEGABYTE = 1024 * 1024;

/** Each is listed in docs/api.md. */
export const DEFAULT_LIMITS = {
  signInBodyBytes: 4096,
  jsonBodyBytes: 4 * MEGABYTE,
  uploadBodyBytes: 10 * MEGABYTE,
  photoPixels: 25_000_000,
  photoBytesPerUser: 2048 * MEGABYTE,
  uploadsWaiting: 16,
  triesPerCode: 5,
  codesPerEmailPerQuarterHour: 5,
  codesPerEmailPerDay: 20,
  codesPerAddressPerHour: 60,
  authRequestsPerAddressPerMinute: 300,
  requestsPerUserPerMinute: 6000,
};

export type Limits = typeof DEFAULT_LIMITS;
