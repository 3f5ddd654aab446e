export const MB = 2 ** 20;
export const GB = 2 ** 30;

/** Each limit is well above the size of ten years of Apple Health or Fitbit data. */
export const limits = {
  fileBytes: 16 * GB,
  unpackedBytes: 32 * GB,
  /** Health exports have a compression ratio of about 25. */
  compressionRatio: 250,
  archiveEntries: 200_000,
  archiveDepth: 3,
  /** An archive or workbook inside an archive is opened in memory. */
  innerArchiveBytes: 128 * MB,
  /** The maximum depth of JSON values and XML elements. */
  nesting: 32,
  /** The maximum length of one row, JSON record, XML tag or backup line. */
  recordLength: 16 * MB,
  columns: 2000,
};
