import { z } from 'zod'

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each input that was wrong, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
    /** With `turns_others_away`. `requests` leaves out those that the caller may not see. */
    turnedAway: z
      .object({
        count: z.number(),
        requests: z.array(
          z.object({
            name: z.string(),
            title: z.string(),
            propertyId: z.string(),
            isVideo: z.boolean()
          })
        )
      })
      .optional()
  })
})
export type ErrorBody = z.output<typeof errorBody>
