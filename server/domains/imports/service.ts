import { and, isNull } from 'drizzle-orm'

import { sheetFieldLabels, type ImportedRow, type RowFix } from '@/contract/imports'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { notFound } from '../../errors'
import { enterResidents, type EntryOutcome } from '../residents'
import { readRows, type Destination } from './rows'
import type { TypedRow } from './typed-rows'

type Refusal = NonNullable<EntryOutcome['problem']>

export async function destinationOf(
  ctx: Context,
  actor: Actor,
  propertyId?: string
): Promise<Destination> {
  const managed = await ctx.db
    .select({ id: properties.id, title: properties.title, status: properties.status })
    .from(properties)
    .where(and(managedBy(actor, properties.ownerId, properties.id), isNull(properties.archivedAt)))
  if (propertyId && !managed.some(({ id }) => id === propertyId)) throw notFound()
  const [only, another] = managed.filter(({ status }) => status !== 'draft')
  return { properties: managed, defaultId: propertyId ?? (another ? undefined : only?.id) }
}

function refused(
  row: ImportedRow,
  { code, field, message }: Refusal,
  first?: ImportedRow
): ImportedRow {
  if (code === 'already_resident') {
    return { ...row, outcome: 'listed', problem: message }
  }
  const isAboutDate = code === 'invalid' && (field === 'startDate' || field === 'endDate')
  const problem =
    code === 'repeated' && first
      ? `The same number as ${first.name} in row ${first.line}`
      : isAboutDate
        ? `${sheetFieldLabels[field]}: ${message}`
        : message
  return { ...row, outcome: 'problem', problem }
}

interface Import {
  rows: TypedRow[]
  fixes: RowFix[]
  destination: Destination
  dryRun: boolean
}

/** Enters the rows that can go in, all in one transaction, and says what became of each. */
export async function importRows(
  ctx: Context,
  actor: Actor,
  { rows: typed, fixes, destination, dryRun }: Import
): Promise<ImportedRow[]> {
  const rows = readRows(typed, fixes, destination)
  const ready = rows.filter(({ outcome }) => outcome === 'ready')
  const entries = ready.map(({ propertyId, name, phone, room, startDate, endDate }) => ({
    propertyId: propertyId as string,
    name: name as string,
    phone: phone as string,
    room,
    startDate,
    endDate
  }))
  const results = entries.length ? await enterResidents(ctx, actor, entries, { dryRun }) : []
  const refusalOf = new Map(ready.map((row, index) => [row, results[index]?.problem]))
  const firstWith = new Map(ready.toReversed().map((row) => [row.phone, row]))

  return rows.map((row) => {
    const refusal = refusalOf.get(row)
    if (refusal) return refused(row, refusal, firstWith.get(row.phone))
    return row.outcome === 'ready' && !dryRun ? { ...row, outcome: 'added' } : row
  })
}
