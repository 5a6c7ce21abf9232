import { eq } from 'drizzle-orm'

import { users } from '@/server/db/schema/accounts'
import { demoAccounts } from '@/server/demo/people'

/** The API client of a demo account, by its position or phone number. */
export async function personFor(server, who) {
  const phone = demoAccounts.find(({ position }) => position === who)?.phone ?? who
  const [user] = await server.ctx.db.select().from(users).where(eq(users.phone, phone))
  return user ? server.as(user) : { phone }
}
