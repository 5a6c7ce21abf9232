import type { ComponentType } from 'react'

import type { RecordLinkKind } from '@/contract/endpoint'
import type { Position } from '@/contract/rights'

/** What fills a tab, or one segment of a tab. */
export interface Pane {
  Content: ComponentType
  /** A segment's button, in its tab's header. */
  Action?: ComponentType
  /** The live number on its badge. */
  useCount?: () => number | undefined
}

export interface StackScreen {
  /** Such as `/tickets/:id`. Two positions can have different screens at one path. */
  path: string
  positions: readonly Position[]
  /** The kind of link that opens on this screen, with its record as `:id`. */
  opensBy?: RecordLinkKind
  /** The kinds of link that may move on to it. */
  links?: readonly RecordLinkKind[]
  /** For the browser's tab and history. */
  title: string
  Content: ComponentType
}

export interface Area {
  screens: StackScreen[]
  /** Runs for as long as someone with one of these positions is signed in. */
  background?: { positions: readonly Position[]; useWork: () => void }[]
}
