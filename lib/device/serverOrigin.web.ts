export const originOfServer = (): string => window.location.origin
