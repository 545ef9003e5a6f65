const MEGABYTE = 1024 * 1024;

/** Past each of these the phone refuses to store and the server refuses to read. */
export const LIMITS = {
  fileBytes: 10 * MEGABYTE,
  jsonBodyBytes: MEGABYTE,
  itemsPerSync: 100,
  positionsPerRequest: 1000,
  goodsLines: 200,
  photosPerConsignment: 20,
  reservationsPerConsignment: 50,
  amendmentsPerConsignment: 100,
  remarkCharacters: 1000,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 10_000,
  consignmentsPerEvidenceFile: 10_000,
  positionRetentionDays: 90,
  phoneHistoryDays: 90,
  heldPullSeconds: 25,
} as const;
