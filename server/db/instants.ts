import { is, sql, type Column, type SQL } from 'drizzle-orm'
import { PgArray, PgTimestamp } from 'drizzle-orm/pg-core'

// Instants inside the JSON that a tuned query gives.

/** A column as JavaScript would write its instant. Any other value is left as it is. */
export const withIsoText = <Field>(field: Field): Field | SQL =>
  is(field, PgTimestamp)
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field

/** Keeps the text that `withIsoText` gave, since writing dates was most of the cost of a list's JSON. */
export class ReadInstant extends Date {
  readonly #isoText: string

  constructor(isoText: string) {
    super(isoText)
    this.#isoText = isoText
  }

  override toJSON(): string {
    return this.#isoText
  }
}

/** Turns the instants of these columns into dates. In place, because copying a wide row is slow. */
export function instantReader(fields: Record<string, Column | SQL>): (row: object) => object {
  const namesOf = (isWanted: (field: unknown) => boolean): string[] =>
    Object.keys(fields).filter((name) => isWanted(fields[name]))
  const single = namesOf((field) => is(field, PgTimestamp))
  const lists = namesOf((field) => is(field, PgArray) && is(field.baseColumn, PgTimestamp))
  return (row) => {
    const values = row as Record<string, unknown>
    for (const name of single) values[name] &&= new ReadInstant(values[name] as string)
    for (const name of lists) {
      values[name] = (values[name] as string[] | null)?.map((text) => new Date(text)) ?? null
    }
    return row
  }
}
