// The first match wins. Gas comes before sparks, since any switch can light it.
const DANGERS: [RegExp, string][] = [
  [/\b(fire|flames?)\b/i, 'Get everyone out by the stairs, and call 112 from outside.'],
  [
    /\b(gas|lpg|cylinder)\b/i,
    'No switches or flames. Shut the gas valve, open the windows and call from outside.'
  ],
  [
    /\b(spark|burn(?!er)|smok|shock|short.?circuit)/i,
    'Do not touch it or use water. Turn off the main switch if you can do so safely.'
  ],
  [/\b(flood|burst)/i, 'Shut the nearest water valve, and keep away from wet switches and sockets.']
]

const OUTAGES: [RegExp, string][] = [
  [/\bno water\b/i, 'Close the taps, and keep the geyser off until the water is back.'],
  [/\bno power\b/i, 'Use a torch. If a switch trips a second time, leave it off.']
]

const GENERAL = 'If anyone is in danger, get them away from it first, and then call.'

/** One line for an emergency, by the resident's own words. */
export const safetyAdviceFor = (description: string): string =>
  [...DANGERS, ...OUTAGES].find(([words]) => words.test(description))?.[1] ?? GENERAL

export const soundsDangerous = (description: string): boolean =>
  DANGERS.some(([words]) => words.test(description))
