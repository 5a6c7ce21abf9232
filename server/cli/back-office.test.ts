import { Command } from 'commander'
import { afterEach, expect, test, vi } from 'vitest'

import { addListing } from '../testing/listings'
import { useServer } from '../testing/use-server'
import { backOfficeCommands } from './back-office'

const server = useServer()

vi.mock('./installation', () => ({ withDatabase: (_flags, work) => work(server.ctx.db) }))
afterEach(() => vi.restoreAllMocks())

async function run(...words) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {})
  const program = new Command()
  for (const command of backOfficeCommands) program.addCommand(command)
  await program.parseAsync(words, { from: 'user' })
  return log.mock.lastCall[0]
}

test('the back office lists a waiting listing, verifies it and takes the tick back', async () => {
  const owner = await server.person('owner')
  const { id } = await addListing(server, owner, { title: 'Two\nlines\u001b[2J' })
  await addListing(server, owner, { status: 'draft' })
  const isVerified = async () => (await owner.get(`/properties/${id}`)).verified

  expect((await run('unverified')).split('\n')).toEqual([
    `${id}  Two lines [2J`,
    '  12, 5th Cross, 6th Block, Bengaluru',
    expect.stringContaining(owner.phone)
  ])
  expect(await run('verify', id)).toBe('Verified: Two lines [2J')
  expect(await isVerified()).toBe(true)
  expect(await run('unverified')).toBe('No listing is waiting.')

  await run('unverify', ` ${id.toUpperCase()}`)
  expect(await isVerified()).toBe(false)
  await expect(run('verify', 'nonsense')).rejects.toThrow('No listing has the id nonsense')
})
