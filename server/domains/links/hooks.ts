import type { LinkAccess } from '../../actor'
import { hook } from '../../hooks'

/** Someone's app has opened a link, which a preview never does. A handler refuses by throwing. */
export const linkOpened = hook<LinkAccess>('link opened')
