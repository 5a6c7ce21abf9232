/** "1 bed", "3 beds". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`

const firstLetters = (words: string): string[] =>
  words.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? [])

/** The first letters of the first and last names. A remark such as "(caretaker)" is no name. */
export function initialsOf(name: string): string {
  const beforeRemark = firstLetters(name.replace(/[([].*?([)\]]|$)|(,|\s[-–—]\s).*/g, ' '))
  const letters = beforeRemark.length > 0 ? beforeRemark : firstLetters(name)
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase()
}
