import { useDebounced } from '@/hooks/common/useDebounced'
import { useDraft } from '@/hooks/common/useDraft'
import { ANYWHERE, SEARCH_DRAFT, type Search } from '@/lib/listings/search'

interface SearchState {
  /** As it is being typed. */
  typed: Search
  /** Once the typing has paused. */
  settled: Search
  change: (changes: Partial<Search>) => void
}

/** The tenant's search, which the app remembers between visits. */
export function useSearch(): SearchState {
  const [typed, save] = useDraft(SEARCH_DRAFT, ANYWHERE)
  const text = useDebounced(typed.text)
  return {
    typed,
    settled: { ...typed, text: typed.text && text },
    change: (changes) => save({ ...typed, ...changes })
  }
}
