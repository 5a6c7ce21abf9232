import { readTyped } from '../typed'

// Residents often leave their number in the description: "call me on 98450 12345".
const PHONE_NUMBER = /\+?\d(?:[\s()./_\u2010-\u2015-]{0,4}\d){9,}/g

/** Words that hold a number, in any script, are given as they read. Others stay as written. */
export function withoutPhones(words: string): string {
  const read = readTyped(words)
  const cleaned = read.replace(PHONE_NUMBER, '[number removed]')
  return cleaned === read ? words : cleaned
}
