/** A browser reads the tiles from the server. */
export const useTileFolder = (): string | null => null
