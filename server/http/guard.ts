import type { Access } from '@/contract/endpoint'

import type { Caller } from '../context'
import { forbidden } from '../errors'

export function requireRole({ role }: Caller, access: Exclude<Access, 'public'>): void {
  if (access === 'signed-in') return
  if (!role) throw forbidden('Finish setting up your account first')
  if (!access.includes(role)) throw forbidden()
}
