import * as Linking from 'expo-linking'

/** Where the app's paths start in a browser's address bar. */
export const LINK_BASE: string | undefined = undefined

/** Reads `rentalplatform://tickets/1`, Expo Go's form of it, and `https://host/app/tickets/1`. */
export function linkIn(url: string): string | null {
  // The link with which a development build is opened.
  if (url.includes('://expo-development-client')) return null
  const path =
    /^(?:exps?:\/\/[^/]+\/--|https?:\/\/[^/]+\/app|(?!exps?:|https?:)[\w+.-]+:\/?)(\/.*)$/
  const link = path.exec(url)?.[1]?.replace(/^\/+/, '/')
  return link && link !== '/' ? link : null
}

export function onIncomingLink(open: (link: string) => void): void {
  const receive = (url: string | null): void => {
    const link = url && linkIn(url)
    if (link) open(link)
  }
  void Linking.getInitialURL().then(receive)
  Linking.addEventListener('url', ({ url }) => receive(url))
}

export function forgetAddress(): void {}
