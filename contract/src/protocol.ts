/**
 * Every reply of the API carries this header, holding the server's time in
 * ISO 8601. A reply without it came from a proxy or a Wi-Fi login page.
 */
export const SERVER_TIME_HEADER = 'fluebook-time';

export const limits = {
  jsonBytes: 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  textLength: 10_000,
  photosPerSlot: 10,
  parts: 100,
  appliances: 50,
  defects: 100,
} as const;

/** How the phone encodes a photo before it is stored or sent. */
export const photoEncoding = { longEdge: 2048, jpegQuality: 0.7 } as const;
