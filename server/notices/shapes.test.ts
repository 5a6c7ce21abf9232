import { readFileSync } from 'node:fs'

import { expect, it } from 'vitest'
import { z } from 'zod'

import { packagePath } from '../paths'
import { noticeKinds } from '.'

const FILE = packagePath('server/notices/stored-shapes.json')

/** What can stand at each path of a kind's values, such as `{ 'ticket.room': 'null string' }`. */
function shapeOf(values) {
  const shape = {}
  const allow = (path, ...words) => (shape[path] = [...new Set([...(shape[path] ?? []), ...words])])
  function visit(node, path) {
    const options = node.anyOf ?? node.oneOf
    if (options) return options.forEach((option) => visit(option, path))
    const literals = node.enum ?? ('const' in node && [node.const])
    if (path) allow(path, ...(literals ? literals.map((each) => `=${each}`) : [node.type].flat()))
    if (node.items) visit(node.items, `${path}.*`)
    for (const [name, child] of Object.entries(node.properties ?? {})) {
      const childPath = path ? `${path}.${name}` : name
      visit(child, childPath)
      if (!node.required?.includes(name)) allow(childPath, 'absent')
    }
  }
  const override = ({ zodSchema, jsonSchema }) => {
    if (zodSchema instanceof z.ZodDate) jsonSchema.type = 'time'
  }
  visit(z.toJSONSchema(values, { io: 'input', unrepresentable: 'any', override }), '')
  return Object.fromEntries(Object.entries(shape).map(([path, words]) => [path, words.join(' ')]))
}

/** The paths at which a value stored under the earlier shape could be refused. */
function breaksOf(earlier, now) {
  if (!now) return ['the whole kind']
  const wasStored = (path) => !path.includes('.') || earlier[path.replace(/\.[^.]+$/, '')]
  return Object.keys(now)
    .filter(wasStored)
    .filter((path) =>
      (earlier[path] ?? 'absent').split(' ').some((word) => !now[path].split(' ').includes(word))
    )
}

// After adding a kind or widening one, run this test with --update.
it('still reads the values of every notice that has been stored', async () => {
  const kinds = Object.keys(noticeKinds)
    .filter((kind) => !kind.startsWith('test.'))
    .sort()
  const shapes = Object.fromEntries(kinds.map((kind) => [kind, shapeOf(noticeKinds[kind].values)]))
  const breaks = Object.entries(JSON.parse(readFileSync(FILE, 'utf8'))).flatMap(([kind, earlier]) =>
    breaksOf(earlier, shapes[kind]).map((path) => `${kind}: ${path}`)
  )
  expect(breaks, 'Add a kind instead, or migrate the rows and edit the file').toEqual([])
  await expect(`${JSON.stringify(shapes, null, 2)}\n`).toMatchFileSnapshot(FILE)
})

it('tells a change that breaks stored values from one that does not', () => {
  const earlier = z.object({
    name: z.string(),
    by: z.enum(['a', 'b']),
    at: z.coerce.date().nullable()
  })
  const breaksAfter = (changes) => breaksOf(shapeOf(earlier), shapeOf(earlier.extend(changes)))
  const host = z.object({ name: z.string() })

  expect(breaksAfter({ by: z.enum(['a', 'b', 'c']), host: host.optional() })).toEqual([])
  expect(breaksAfter({ host })).toEqual(['host'])
  expect(breaksAfter({ name: z.number(), by: z.enum(['a']), at: z.coerce.date() })).toEqual([
    'name',
    'by',
    'at'
  ])
})
