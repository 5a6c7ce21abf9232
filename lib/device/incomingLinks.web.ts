export const LINK_BASE: string | undefined = 'app'

/** React Navigation reads the address bar itself, once someone has signed in. */
export function onIncomingLink(): void {}

/** The next person starts at home, not on the last person's screen. */
export const forgetAddress = (): void => window.history.replaceState(null, '', `/${LINK_BASE}/`)
