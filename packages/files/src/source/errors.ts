/** Aborts a job with a message for the user. The job runner converts it to a `refused` failure. */
export class UserFacingError extends Error {}

/** Aborts the whole import, even if only one archive member is invalid. */
export class FatalImportError extends UserFacingError {}
