/** An installed app has all its code already. */
export function prepareOfflineStart(): void {}
