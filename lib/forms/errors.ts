/** The first message in a form's errors, which nest as its values do. */
export function firstMessage(errors: object): string {
  const { message } = errors as { message?: unknown }
  if (typeof message === 'string') return message
  const nested: unknown = Object.values(errors).find(Boolean)
  return nested ? firstMessage(nested) : 'Check what you have entered'
}
