/** The link was slow or lost. The only failure that is always retried. */
export class LinkError extends Error {}

/** The instrument said no. The message is in its own words. */
export class Refusal extends Error {}

/** The instrument answered with something that the protocol does not allow. */
export class BadReply extends Error {}

/** A report is past one of the app's limits. */
export class TooLarge extends Error {}

/** Another instrument answers at the address. */
export class WrongInstrument extends Error {}
