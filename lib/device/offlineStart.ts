/** An installed app has all its code already. */
export const prepareOfflineStart: (screens: (() => Promise<unknown>)[]) => void = () => {}
