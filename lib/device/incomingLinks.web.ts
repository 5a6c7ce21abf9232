import { linkKinds, listingTokenInPath, tokenInPath, type LinkKind } from '@/contract/links'

export const LINK_BASE: string | undefined = 'app'

/** React Navigation reads the address bar once someone has signed in. A sent link cannot wait. */
export function onIncomingLink(open: (link: string) => void): void {
  const path = window.location.pathname.slice(`/${LINK_BASE}`.length)
  const kinds = Object.keys(linkKinds) as LinkKind[]
  if (listingTokenInPath(path) || kinds.some((kind) => tokenInPath(kind, path))) open(path)
}

/** The next person starts at home, not on the last person's screen. */
export const forgetAddress = (): void => window.history.replaceState(null, '', `/${LINK_BASE}/`)
