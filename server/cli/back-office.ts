import { Command, InvalidArgumentError } from 'commander'

import { dayOf } from '@/contract/time'

import { listUnverified, setVerified, type Unverified } from '../domains/properties/verification'
import { withDatabase, type Flags } from './installation'

const command = (name: string, description: string): Command =>
  new Command(name)
    .description(description)
    .option('--demo', 'work on the demo’s data')
    .option('--data-dir <dir>', 'the demo’s data folder')

/** An owner's text must not move the cursor or pass for a line of ours. */
const printable = (line: string): string => line.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ')

const describe = ({ id, title, address, city, owner, phone, createdAt }: Unverified): string =>
  [`${id}  ${title}`, `  ${address}, ${city}`, `  ${owner}, ${phone}, added ${dayOf(createdAt)}`]
    .map(printable)
    .join('\n')

function count(typed: string): number {
  if (!/^[1-9]\d{0,5}$/.test(typed)) throw new InvalidArgumentError('Give 1 to 999999.')
  return Number(typed)
}

const unverified = command('unverified', 'list the published listings that wait for a check')
  .option('--limit <n>', 'how many to list, longest wait first', count, 50)
  .action(async ({ limit, ...flags }: Flags & { limit: number }) => {
    const waiting = await withDatabase(flags, (db) => listUnverified(db, limit + 1))
    console.log(waiting.slice(0, limit).map(describe).join('\n') || 'No listing is waiting.')
    if (waiting.length > limit) console.error('More are waiting. Raise --limit to see them.')
  })

const verifier = (name: string, description: string, verified: boolean): Command =>
  command(name, description)
    .argument('<id>', 'the listing’s id')
    .action(async (id: string, flags: Flags) => {
      const { title } = await withDatabase(flags, (db) => setVerified(db, id, verified))
      console.log(printable(`${verified ? 'Verified' : 'No longer verified'}: ${title}`))
    })

export const backOfficeCommands: Command[] = [
  unverified,
  verifier('verify', 'give a listing the verified tick', true),
  verifier('unverify', 'take the verified tick from a listing', false)
]
