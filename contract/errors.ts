import { z } from 'zod'

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each input that was wrong, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional()
  })
})
export type ErrorBody = z.output<typeof errorBody>
