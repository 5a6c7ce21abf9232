import type { ReactElement } from 'react'

import { cn } from '@/utils/classes'

import { MapFrame, type MapProps } from './MapFrame'

type Props = Omit<MapProps, 'mode' | 'marker' | 'onPoint'> & { className?: string }

/** Price pins, clustered. A tap on bare map selects nothing. */
export const ResultsMap = ({ className, ...map }: Props): ReactElement => (
  <MapFrame
    {...map}
    mode="browse"
    className={cn('flex-1', className)}
    onPoint={() => map.onSelect?.([])}
  />
)
