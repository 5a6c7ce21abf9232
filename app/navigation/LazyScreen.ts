import memoize from 'lodash/memoize'
import { createElement, type ComponentType, type ReactElement } from 'react'

import { downloadedLater } from '@/components/common/downloadedLater'

import type { LoadScreen } from '../areas/types'

export const screenOf = memoize((load: LoadScreen): ComponentType => downloadedLater(load))

export const LazyScreen = ({ load }: { load: LoadScreen }): ReactElement =>
  createElement(screenOf(load))
