import type { ReactElement } from 'react'

/** The invitations that wait for this person's phone, in onboarding and in Profile. */
export const PendingInvitations = (): ReactElement | null => null
