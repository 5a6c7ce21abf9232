// A closed tab cannot be woken. In a browser, what cannot wait comes by text or e-mail.
export function startBackgroundTask(): void {}
