/** A browser opens a picker or a tab only straight after a tap. */
export async function readyToHandOver(): Promise<void> {}
