import { useState } from 'react'

import type { TicketCategory } from '@/contract/ticket-categories'
import { describeAs, problemNamedIn, type CommonProblem } from '@/lib/tickets/commonProblems'

import type { NewTicket } from './useNewTicket'

export interface ProblemChoice {
  /** Null for "Something else". */
  problem: CommonProblem | null | undefined
  choose: (next: CommonProblem | null) => void
  forget: () => void
}

/** Choosing a common problem fills in the description, the category and the urgency. */
export function useCommonProblem(form: NewTicket['form']): ProblemChoice {
  // Held, so that the advice does not jump away while its description is being rewritten.
  const [problem, setProblem] = useState<ProblemChoice['problem']>(() =>
    problemNamedIn(form.getValues('description'))
  )

  function choose(next: CommonProblem | null): void {
    setProblem(next)
    if (next === problem || !(next || problem)) return
    const options = { shouldValidate: form.formState.isSubmitted }
    form.setValue('description', describeAs(next, form.getValues('description')), options)
    form.setValue('category', (next?.category ?? null) as TicketCategory, options)
    form.setValue('urgency', next?.urgency ?? 'normal')
  }
  return { problem, choose, forget: () => setProblem(undefined) }
}
