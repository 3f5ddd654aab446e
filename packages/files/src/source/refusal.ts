/** Unwinds a stream that cannot be read. Its message is for the user, and the caller turns it into a failure. */
export class Refusal extends Error {}

/** Refuses the whole import, even where only one file of an archive is at fault. */
export class FinalRefusal extends Refusal {}
