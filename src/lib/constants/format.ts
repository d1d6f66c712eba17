/** The version of stored data, records and backups that this release writes. */
export const FORMAT_VERSION = 2;
