import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { ChoiceChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import type { ProblemChoice } from '@/hooks/tickets/useCommonProblem'
import { COMMON_PROBLEMS } from '@/lib/tickets/commonProblems'

const OPTIONS = [
  ...COMMON_PROBLEMS.map((problem) => ({ value: problem, label: problem.label })),
  { value: null, label: 'Something else' }
]

export const ProblemField = ({
  problem,
  choose
}: Pick<ProblemChoice, 'problem' | 'choose'>): ReactElement => (
  <>
    <Field label="Choose the problem">
      <ChoiceChips label="Choose the problem" options={OPTIONS} value={problem} onChange={choose} />
    </Field>
    {!!problem?.quickCheck && (
      <Callout icon="bulb" title="Quick check" message={problem.quickCheck} />
    )}
  </>
)
