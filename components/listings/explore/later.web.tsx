// Explore is in a browser's first load. Its sheet and map, with their libraries, are not.
import type { ComponentProps, ReactElement } from 'react'

import { downloadedLater } from '@/components/common/downloadedLater'

export const MapResults = downloadedLater(async () => ({
  default: (await import('./MapResults')).MapResults
}))

const Sheet = downloadedLater(
  async () => ({ default: (await import('./FilterSheet')).FilterSheet }),
  () => null
)

export const FilterSheet = (props: ComponentProps<typeof Sheet>): ReactElement | null =>
  props.visible ? <Sheet {...props} /> : null
