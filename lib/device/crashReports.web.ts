// Bugsnag's Expo notifier runs only on phones. In a browser, a crash goes to the console.
export function startCrashReports(): void {}

export const reportCrash = (error: unknown): void => console.error(error)
