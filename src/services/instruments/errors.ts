/** The link was slow or lost. The only failure that is always retried. */
export class LinkError extends Error {}

/** The instrument said no. The message is in its own words. */
export class Refusal extends Error {}

/** The instrument answered with something that the protocol does not allow. */
export class BadReply extends Error {}

/** A reply is past one of the app's limits. It is never retried. */
export class TooLarge extends Error {}

/** Another instrument answers at the address. */
export class WrongInstrument extends Error {}

/** A command grew too old to be sent. */
export class Expired extends Error {}

/** The instrument accepted a time, and then read back another. */
export class ClockUnchanged extends Error {}
