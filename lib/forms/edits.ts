import isEqual from 'lodash/isEqual'
import pick from 'lodash/pick'
import pickBy from 'lodash/pickBy'

type Values = Record<string, unknown>

/** A form's draft: the fields that were changed, and under `$before` what they were changed from. */
export type Edits = Values & { $before?: Values }

/** An empty field is null, undefined or '', depending on where its value has been. */
const isSame = (one: unknown, other: unknown): boolean => isEqual(one ?? '', other ?? '')

export const changedFields = <Shape extends Values>(
  values: Shape,
  before: Partial<Shape>
): Partial<Shape> => pickBy(values, (value, name) => !isSame(value, before[name])) as Partial<Shape>

/** Nothing when every field is as it was. */
export function editsOf(values: Values, before: Values): Edits | undefined {
  const changes = changedFields(values, before)
  const names = Object.keys(changes)
  if (names.length === 0) return undefined
  return {
    ...changes,
    $before: Object.fromEntries(names.map((name) => [name, before[name] ?? null]))
  }
}

/** The edits that no later save has overtaken. */
export function stillStanding({ $before, ...changes }: Edits, saved: Values): Values {
  const overtaken = changedFields($before ?? {}, saved)
  return pick(
    changes,
    Object.keys(changes).filter((name) => !(name in overtaken))
  )
}

/** Where a draft without `$before` waits for its author, since it could undo a later save. */
export const setAsideKey = (draftKey: string): string => `set-aside:${draftKey}`

/** "rent, address", each once. */
export const listFields = (fields: string[], names: Record<string, string>): string =>
  [...new Set(fields.flatMap((field) => names[field] ?? []))].join(', ')
