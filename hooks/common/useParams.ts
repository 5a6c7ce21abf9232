import { useRoute } from '@react-navigation/native'

/** The `:names` of the screen's path and its query string, all as text. */
export const useParams = <
  Params extends Partial<Record<string, string>> = { id: string }
>(): Params => (useRoute().params ?? {}) as Params
