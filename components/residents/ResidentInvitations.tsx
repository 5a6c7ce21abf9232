import type { ReactElement } from 'react'

import { InvitationCards } from '@/components/staff/InvitationCards'

export const ResidentInvitations = (): ReactElement => <InvitationCards kind="resident" />
