import type { VisitSource } from '@/contract/visits'

export const sourceLabels: Record<VisitSource, string> = {
  app: 'Search in the app',
  link: 'Shared link',
  sign: 'QR sign',
  call: 'Phone call',
  walk_in: 'Walk-in'
}
