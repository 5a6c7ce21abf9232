import { eq, getTableColumns, sql } from 'drizzle-orm'

import { tickets } from '../db/schema/tickets'

export const COPIES = 3000

export async function multiply(server, { id }) {
  const { db } = server.ctx
  const [row] = await db.select().from(tickets).where(eq(tickets.id, id))
  const written = Object.entries(getTableColumns(tickets)).filter(([, { generated }]) => !generated)
  const copy = Object.fromEntries(written.map(([name]) => [name, row[name]]))
  for (let done = 0; done < COPIES; done += 500) {
    const numbers = Array.from({ length: 500 }, (_, index) => 1000 + done + index)
    await db.insert(tickets).values(numbers.map((number) => ({ ...copy, id: undefined, number })))
  }
  await db.execute(sql`analyze tickets`)
}
