import { sql } from 'drizzle-orm'

const statements = [
  sql`update users set name = name || ' Venkatanarasimharajuvaripeta Subramanyam' where name <> ''`,
  sql`update properties set
    title = left(title || ' at Sri Lakshmi Venkateshwara Residency, opposite Kengeri Satellite Town', 80),
    rent_monthly = rent_monthly * 100, nightly_rate = nightly_rate * 100, deposit = deposit * 100`,
  sql`update bookings set rent = rent * 100, deposit = deposit * 100, total = total * 100,
    property_title = (select title from properties where properties.id = property_id)`,
  sql`update payments set amount = amount * 100, deposit = deposit * 100`,
  sql`update tickets set room = room || ', second floor rear balcony',
    parts_cost = parts_cost * 1000, labour_cost = labour_cost * 1000`
]

/** Gives every record a long name and large amounts. */
export async function lengthenData({ ctx }) {
  for (const statement of statements) await ctx.db.execute(statement)
}
