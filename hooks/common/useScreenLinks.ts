import { NavigationContext } from '@react-navigation/native'
import { useContext } from 'react'

import { goBack, openLink, replaceLink } from '@/lib/navigation'

export interface ScreenLinks {
  goBack: () => void
  openLink: (link: string) => void
  replaceLink: (link: string) => void
}

/** For moving on after a call: by the time that it answers, the person may be on another screen. */
export function useScreenLinks(): ScreenLinks {
  const navigation = useContext(NavigationContext)
  const isInFront = (): boolean => navigation?.isFocused() ?? true
  return {
    goBack: () => void (isInFront() && goBack()),
    openLink: (link) => void (isInFront() && openLink(link)),
    replaceLink: (link) => void (isInFront() && replaceLink(link))
  }
}
