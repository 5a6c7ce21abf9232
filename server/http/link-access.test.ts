import { describe, expect, it } from 'vitest'

import { calls } from '../testing/every-call/calls'
import { linkScenes } from '../testing/every-call/links'
import { operations } from '../testing/every-call/operations'
import { addScene } from '../testing/every-call/scene'
import { leaked } from '../testing/every-call/secrets'
import { useServer } from '../testing/use-server'

const server = useServer()

const guarded = operations.filter(({ access }) => access !== 'public')
const summary = (who, body) => `${who}: ${JSON.stringify(body).slice(0, 200)}`

describe.each(Object.entries(linkScenes))('a %s’s link', (kind, addLinks) => {
  const admits = ({ endpoint }) => endpoint?.links?.includes(kind)

  it('is refused by every call that does not name it', async () => {
    const { toThis } = await addLinks(await addScene(server))
    for (const operation of guarded.filter((each) => !admits(each))) {
      const on = [toThis.opened.subjectId, toThis.opened.subjectId, toThis.opened.subjectId]
      const { status } = await operation.perform(toThis, { on, send: {} })
      expect([401, 403], operation.name).toContain(status)
    }
  })

  it.for(guarded.filter(admits))(
    '$name works by it, and not by a link to another or an ended one',
    async (operation) => {
      const scene = await addScene(server)
      const { toThis, toAnother, ended, secrets = [] } = await addLinks(scene)
      const call = { ...calls[operation.name], ...calls[operation.name].byLink }
      const example = await scene.fill({ on: call.on, send: call.send })
      const isOnRecord = operation.endpoint.path.includes(':id')
      if (isOnRecord) example.on = [toThis.opened.subjectId, ...example.on.slice(1)]

      expect((await operation.perform(ended, example)).status).toBe(401)
      const other = await operation.perform(toAnother, example)
      if (isOnRecord) expect(other.body.error?.message).toBe('Not found')
      else expect(leaked([toThis.opened.subjectId], other.body)).toEqual([])

      await call.before?.(scene, toThis)
      const { status, body } = await operation.perform(toThis, example)
      expect(status, summary('its own link', body)).toBeLessThan(300)
      expect(leaked([...secrets, toAnother.opened.subjectId], body)).toEqual([])
    }
  )
})
