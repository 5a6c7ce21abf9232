// Past either limit a request waits for the owner, since confirming gives out their number and time.

/** For one tenant, in any 24 hours. Moves and visits since cancelled count too. */
export const MAX_AUTOMATIC_A_DAY = 10

/** The coming confirmed visits that one tenant has with one owner. */
export const MAX_AUTOMATIC_WITH_OWNER = 3
