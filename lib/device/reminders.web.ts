// A closed tab cannot be woken. In a browser, reminders come only through the in-app list.
export async function setReminders(): Promise<void> {}

export async function clearReminders(): Promise<void> {}
