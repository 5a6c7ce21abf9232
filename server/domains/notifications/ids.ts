export type MaybeId = string | null | undefined

export const distinctIds = (ids: MaybeId[]): string[] => [...new Set(ids.flatMap((id) => id ?? []))]
