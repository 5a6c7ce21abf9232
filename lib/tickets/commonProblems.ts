import type { TicketCategory } from '@/contract/ticket-categories'
import type { Urgency } from '@/contract/tickets/terms'

export interface CommonProblem {
  label: string
  category: TicketCategory
  description: string
  urgency: Urgency
  /** What often fixes it without a visit. Never something that could hurt. */
  quickCheck?: string
}

export const COMMON_PROBLEMS: CommonProblem[] = [
  {
    label: 'No water',
    category: 'plumbing',
    description: 'There is no water in the taps.',
    urgency: 'emergency',
    quickCheck: 'If only one tap is dry, check that the valve under it is open.'
  },
  {
    label: 'No power',
    category: 'electrical',
    description: 'There is no power.',
    urgency: 'emergency',
    quickCheck: 'See if the street has power, and if a switch on the fuse board has tripped.'
  },
  {
    label: 'Wi-Fi down',
    category: 'other',
    description: 'The Wi-Fi is not working.',
    urgency: 'normal',
    quickCheck: 'Switch the router off for 30 seconds, then give it two minutes.'
  },
  {
    label: 'Geyser not heating',
    category: 'appliance',
    description: 'The geyser is not heating.',
    urgency: 'normal',
    quickCheck: 'See that its switch and its light are on, and give it 15 minutes.'
  },
  {
    label: 'Toilet blocked',
    category: 'plumbing',
    description: 'The toilet is blocked.',
    urgency: 'normal'
  },
  {
    label: 'Tap leaking',
    category: 'plumbing',
    description: 'A tap is leaking.',
    urgency: 'normal'
  },
  {
    label: 'Burst pipe',
    category: 'plumbing',
    description: 'A pipe has burst.',
    urgency: 'emergency'
  },
  {
    label: 'Gas smell',
    category: 'other',
    description: 'There is a smell of gas.',
    urgency: 'emergency'
  },
  {
    label: 'Sparks or burning smell',
    category: 'electrical',
    description: 'There are sparks or a burning smell.',
    urgency: 'emergency'
  }
]

export const problemNamedIn = (description: string): CommonProblem | undefined =>
  COMMON_PROBLEMS.find((problem) => description.startsWith(problem.description))

/** Swaps the problem's own sentence, and keeps whatever the resident has typed. */
export function describeAs(problem: CommonProblem | null, description: string): string {
  const typed = description.slice(problemNamedIn(description)?.description.length).trimStart()
  return [problem?.description, typed].filter(Boolean).join(' ')
}
