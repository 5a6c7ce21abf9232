import { propertiesApi } from '@/lib/api/properties'
import { readDraft } from '@/lib/offline/drafts'
import { store } from '@/lib/store'

import { ANYWHERE, listArgs, SEARCH_DRAFT, type Search } from './search'

/** A tenant starts on Explore, so its first page is asked for before any screen is drawn. */
export function requestFirstListings(): void {
  if (store.getState().session.user?.role !== 'tenant') return
  const args = listArgs(readDraft<Search>(SEARCH_DRAFT) ?? ANYWHERE)
  void store.dispatch(propertiesApi.endpoints.searchProperties.initiate(args, { subscribe: false }))
}
