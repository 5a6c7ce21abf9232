import Toast from 'react-native-toast-message'

import { SECOND } from '@/contract/time'

export interface Notice {
  kind: 'success' | 'error' | 'info'
  title: string
  body?: string
  action?: { label: string; onPress: () => void }
}

let latest: { notice: Notice; until: number } | null = null

function present(): void {
  const visibilityTime = (latest?.until ?? 0) - Date.now()
  if (visibilityTime > 0) Toast.show({ type: 'notice', props: latest?.notice, visibilityTime })
}

const showAs =
  (kind: Notice['kind']) =>
  (title: string, more: Pick<Notice, 'body' | 'action'> = {}): void => {
    const seconds = kind === 'success' ? 3 : 6
    latest = { notice: { kind, title, ...more }, until: Date.now() + seconds * SECOND }
    present()
  }

export const toast = {
  success: showAs('success'),
  error: showAs('error'),
  info: showAs('info'),
  hide(): void {
    latest = null
    Toast.hide()
  },
  /** A sheet shows toasts itself. When it closes, the screen beneath takes over the current one. */
  handOver: present
}
