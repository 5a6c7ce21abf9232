/** "1 bed", "3 beds". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`

/** The first letters of the first and last names. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1))
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase()
}
