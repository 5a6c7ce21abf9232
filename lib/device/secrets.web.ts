export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key)

export const writeSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(key, value)

export const deleteSecret = async (key: string): Promise<void> => localStorage.removeItem(key)

// Tabs share one sign-in, so a tab starts afresh when another signs in or out.
window.addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key === 'credentials' && !(oldValue && newValue)) window.location.reload()
})
