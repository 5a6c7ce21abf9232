// Explore is in a browser's first load. Its sheet and map, with their libraries, are not.
import type { ComponentProps, ReactElement } from 'react'

import { downloadedLater } from '@/components/common/downloadedLater'

export const MapResults = downloadedLater(() =>
  import('./MapResults').then((module) => ({ default: module.MapResults }))
)

const Sheet = downloadedLater(
  () => import('./FilterSheet').then((module) => ({ default: module.FilterSheet })),
  () => null
)

export const FilterSheet = (props: ComponentProps<typeof Sheet>): ReactElement | null =>
  props.visible ? <Sheet {...props} /> : null
