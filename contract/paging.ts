import { z } from 'zod'

export const DEFAULT_PAGE_SIZE = 20
export const MAX_PAGE_SIZE = 100

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce
    .number<number>('Give the limit as a number')
    .int('Give the limit as a whole number')
    .min(1, 'Ask for at least 1 item')
    .max(MAX_PAGE_SIZE, `Ask for at most ${MAX_PAGE_SIZE} items`)
    .default(DEFAULT_PAGE_SIZE)
})
export type PageQuery = z.output<typeof pageQuery>

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}
