import { useState } from 'react'

import type { Resident } from '@/contract/residents'
import { useResidentQuery } from '@/lib/api/residents'

interface Reporter {
  resident: Resident | undefined
  /** One who was picked from a search shows at once, and is not read again. */
  remember: (resident: Resident) => void
}

export function useReporter(id: string | null | undefined): Reporter {
  const [picked, remember] = useState<Resident>()
  const known = picked?.id === id ? picked : undefined
  const { currentData } = useResidentQuery({ id: id ?? '' }, { skip: !id || !!known })
  return { resident: id ? (known ?? currentData) : undefined, remember }
}
