import type { Resident } from '@/contract/residents'
import { readDigits, readTyped } from '@/contract/typed'

/** Each view of the list, as the server's filter. */
export const VIEW_FILTERS = {
  all: {},
  notJoined: { accepted: false },
  withoutBed: { hasBed: false }
} satisfies Record<string, Partial<Resident>>

export type ResidentView = keyof typeof VIEW_FILTERS

const MIN_PHONE_DIGITS = 4

const folded = (text: string): string => readTyped(text).toLowerCase()

/** The list says "Room 204" where the record holds "204". */
export const searchOf = (typed: string): string => typed.trim().replace(/^room\s+/i, '')

/** Stands in for the server's search while it is out of reach. */
export function matchesSearch({ name, room, phone }: Resident, search: string): boolean {
  const nameAndRoom = folded(`${name} ${room ?? ''}`)
  const isInPhone = (typed: string): boolean => {
    const digits = readDigits(typed).replace(/^[+0]+/, '')
    return digits.length >= MIN_PHONE_DIGITS && !!phone?.includes(digits)
  }
  const words = folded(search).split(/\s+/)
  return isInPhone(search) || words.every((word) => nameAndRoom.includes(word) || isInPhone(word))
}
