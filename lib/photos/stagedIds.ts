/** Starts the id of a photo in a link's draft, whose file outlasts the account's sign-out. */
export const LINK_PHOTO_PREFIX = 'link.'

export const isLinkPhoto = (id: string): boolean => id.startsWith(LINK_PHOTO_PREFIX)
