/** Every part of the app that a browser downloads apart from its first load. */
export const downloads = new Set<() => Promise<unknown>>()
