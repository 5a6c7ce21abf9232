import { and, count, desc, eq, getTableColumns, lt, ne, sql, type SQL } from 'drizzle-orm'

import { invitationKinds, type InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { builtOnce, onlyRow, type Db } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { invitations, type InvitationRow } from '../../db/schema/staff'
import { found } from '../../errors'

export interface Stay {
  propertyId: string
  propertyTitle: string
  room: string | null
  startDate: string
  endDate: string
}

interface DescribedRow extends InvitationRow {
  ownerName: string
  ownerPhone: string | null
  propertyTitle: string | null
  /** The account that has proven this phone. No answer to the owner may depend on it. */
  holderId: string | null
}

export interface Invitation extends DescribedRow {
  stay: Stay | null
}

export type Draft = Omit<typeof invitations.$inferInsert, 'createdAt' | 'expiresAt'>

/** The owner who sent it, or whoever has proven the phone that it waits for. */
export type Party = { ownerId: string } | { phone: string | null }

const { placeholder } = sql

const described = {
  ...getTableColumns(invitations),
  ownerName: sql<string>`(select name from users where id = invitations.owner_id)`,
  ownerPhone: sql<string | null>`(select phone from users where id = invitations.owner_id)`,
  propertyTitle: sql<string | null>`(
    select title from properties where id = invitations.property_id)`,
  holderId: sql<string | null>`(select id from users where phone = invitations.phone)`
}

function withStay(row: DescribedRow): Invitation {
  const { propertyId, propertyTitle, room, startDate, endDate } = row
  const hasStay = propertyId && propertyTitle && startDate && endDate
  return { ...row, stay: hasStay ? { propertyId, propertyTitle, room, startDate, endDate } : null }
}

const isWaiting = sql`${invitations.expiresAt} > ${placeholder('now')} and (
  select archived_at from properties where id = invitations.property_id) is null`

const now = (ctx: Context): string => ctx.clock.now().toISOString()

/** The statements by which one side reaches its waiting invitations, and no others. */
function statementsFor(db: Db, side: 'ownerId' | 'phone') {
  const theirs = and(eq(invitations[side], placeholder(side)), isWaiting)
  const thisOne = and(theirs, eq(invitations.id, placeholder('id')))
  const ofKinds = sql`${invitations.kind} = any(${placeholder('kinds')}::text[])`
  return {
    page: db
      .select(described)
      .from(invitations)
      .where(and(theirs, ofKinds, lt(invitations.sequence, placeholder('before'))))
      .orderBy(desc(invitations.sequence))
      .limit(placeholder('limit'))
      .prepare(`invitations_by_${side}`),
    read: db.select(described).from(invitations).where(thisOne).prepare(`invitation_by_${side}`),
    take: db
      .delete(invitations)
      .where(thisOne)
      .returning(described)
      .prepare(`take_invitation_by_${side}`)
  }
}

const statements = builtOnce((db) => ({
  sender: statementsFor(db, 'ownerId'),
  invitee: statementsFor(db, 'phone')
}))

async function run(
  ctx: Context,
  party: Party,
  statement: 'page' | 'read' | 'take',
  values: object
): Promise<Invitation[]> {
  const side = statements(ctx.db)['ownerId' in party ? 'sender' : 'invitee']
  return (await side[statement].execute({ ...values, ...party, now: now(ctx) })).map(withStay)
}

export async function pageOfInvitations(
  ctx: Context,
  party: Party,
  { cursor, limit, kind }: PageQuery & { kind?: InvitationKind }
): Promise<Page<Invitation>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const kinds = kind ? [kind] : invitationKinds
  const rows = await run(ctx, party, 'page', { before, kinds, limit: limit + 1 })
  return toPage(rows, limit, (row) => row.sequence)
}

export const readInvitation = async (ctx: Context, party: Party, id: string): Promise<Invitation> =>
  found(await run(ctx, party, 'read', { id }))

/** Deletes it, so that of two answers that race only one gets it. */
export const takeInvitation = async (ctx: Context, party: Party, id: string): Promise<Invitation> =>
  found(await run(ctx, party, 'take', { id }))

export const deleteInvitations = (
  ctx: Context,
  matching: SQL | undefined
): Promise<Pick<Invitation, 'ownerId' | 'holderId'>[]> =>
  ctx.db
    .delete(invitations)
    .where(matching)
    .returning({ ownerId: described.ownerId, holderId: described.holderId })

const ofOwnerAndKind = and(
  eq(invitations.ownerId, placeholder('ownerId')),
  eq(invitations.kind, placeholder('kind'))
)

/** The waiting invitation that `storeInvitation` would replace. */
export async function earlierInvitation(
  ctx: Context,
  { ownerId, kind, phone }: Draft
): Promise<Invitation | undefined> {
  const rows = await ctx.db
    .select(described)
    .from(invitations)
    .where(and(ofOwnerAndKind, isWaiting, eq(invitations.phone, phone)))
    .execute({ ownerId, kind, now: now(ctx) })
  return rows.map(withStay)[0]
}

const deleteEarlier = builtOnce((db) =>
  db
    .delete(invitations)
    .where(and(ofOwnerAndKind, eq(invitations.phone, placeholder('phone'))))
    .prepare('delete_earlier_invitation')
)

const insertInvitation = builtOnce((db) =>
  db
    .insert(invitations)
    .values({
      kind: placeholder('kind'),
      ownerId: placeholder('ownerId'),
      phone: placeholder('phone'),
      name: placeholder('name'),
      trades: sql`${placeholder('trades')}`,
      propertyId: placeholder('propertyId'),
      startDate: sql`${placeholder('startDate')}`,
      endDate: sql`${placeholder('endDate')}`,
      room: placeholder('room'),
      createdAt: sql`${placeholder('now')}`,
      expiresAt: placeholder('expiresAt')
    })
    .returning(described)
    .prepare('insert_invitation')
)

/** A second invitation of one kind to one number replaces the first, under a new id. */
export async function storeInvitation(
  tx: Context,
  { trades = [], propertyId = null, startDate = null, endDate = null, room = null, ...rest }: Draft,
  expiresAt: Date
): Promise<Invitation> {
  const values = { ...rest, trades, propertyId, startDate, endDate, room, expiresAt, now: now(tx) }
  await deleteEarlier(tx.db).execute(values)
  return withStay(onlyRow(await insertInvitation(tx.db).execute(values)))
}

const waitingForOthers = builtOnce((db) =>
  db
    .select({ total: count() })
    .from(invitations)
    .where(and(ofOwnerAndKind, isWaiting, ne(invitations.phone, placeholder('phone'))))
    .prepare('invitations_waiting_for_others')
)

export const countWaitingForOthers = async (ctx: Context, draft: Draft): Promise<number> =>
  onlyRow(await waitingForOthers(ctx.db).execute({ ...draft, now: now(ctx) })).total
