import type { Position } from '@/contract/rights'
import { TABS_ROUTE, type LinkConfig } from '@/lib/navigation'

import { areas } from '../areas'
import type { StackScreen } from '../areas/types'
import { segmentsOf, tabsByPosition, type Tab } from './tabs'

export const NOT_FOUND_ROUTE = 'not-found'

export const allScreens = areas.flatMap((area) => area.screens)

export const screensFor = (position: Position): StackScreen[] =>
  allScreens.filter((screen) => screen.positions.includes(position))

function patternOf(tab: Tab): string {
  const names = segmentsOf(tab).map((segment) => segment.name)
  return names.length > 0 ? `${tab.path}:segment(${names.join('|')})` : tab.path
}

export function linkConfigFor(position: Position): LinkConfig {
  const tabs = Object.fromEntries(
    tabsByPosition[position].map((tab) => [tab.label, patternOf(tab)])
  )
  const tabsPath = { path: '', screens: tabs }
  return {
    // Back from a screen that was opened cold leads to the tabs.
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: tabsPath,
      ...Object.fromEntries(screensFor(position).map(({ path }) => [path, path])),
      [NOT_FOUND_ROUTE]: '*'
    }
  }
}
