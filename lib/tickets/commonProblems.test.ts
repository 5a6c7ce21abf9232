import fc from 'fast-check'

import { newTicket } from '@/contract/tickets/inputs'
import { HOME } from '@/lib/testing/tickets'

import { COMMON_PROBLEMS, describeAs, problemNamedIn } from './commonProblems'
import { safetyAdviceFor } from './safetyAdvice'

it.each(COMMON_PROBLEMS)('“$label” is a whole ticket, and is known by its words', (problem) => {
  expect(newTicket.safeParse({ ...problem, propertyId: HOME.id }).error).toBeUndefined()
  expect(problemNamedIn(`${problem.description} Since noon.`)).toBe(problem)
})

it('keeps what was typed through any run of choices', () => {
  const choices = fc.array(fc.constantFrom(null, ...COMMON_PROBLEMS))
  const words = fc.string().map((text) => text.trimStart())
  fc.assert(
    fc.property(choices, words, (chosen, typed) => {
      const described = chosen.reduce((text, problem) => describeAs(problem, text), typed)
      expect(describeAs(null, described)).toBe(typed)
      expect(problemNamedIn(described)).toBe(chosen.at(-1) ?? undefined)
    }),
    { seed: 16 }
  )
})

it.each([
  ['Geyser is sparking', /main switch/],
  ['GAS smell and sparks near the stove', /^No switches/],
  ['The cylinder caught fire', /^Get everyone out/],
  ['Smoke from the AC', /main switch/],
  ['Bathroom is flooded', /water valve/],
  ['The gasket broke and the lift is stuck', /^If anyone is in danger/],
  ['ಲಿಫ್ಟ್ ಸಿಕ್ಕಿಕೊಂಡಿದೆ', /^If anyone is in danger/]
])('advises on “%s”', (description, advice) => expect(safetyAdviceFor(description)).toMatch(advice))

it('has advice of its own for each common emergency', () => {
  const emergencies = COMMON_PROBLEMS.filter(({ urgency }) => urgency === 'emergency')
  const advice = ['', ...emergencies.map(({ description }) => description)].map(safetyAdviceFor)
  expect(new Set(advice).size).toBe(emergencies.length + 1)
})
