import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'

import { onTestFinished } from 'vitest'

import { connectDirectly } from './database-scene'
import { realInstallation } from './real-mode'

export const never = () => new Promise(() => {})

/** An outside service. `answer` gives a call's status and body, and a test may replace it. */
export async function startService(answer) {
  const service = { answer, open: 0, mostOpen: 0 }
  const server = createServer(async (request, response) => {
    service.mostOpen = Math.max(service.mostOpen, ++service.open)
    response.on('close', () => service.open--)
    const body = await buffer(request).catch(() => null)
    if (!body) return
    const [status, content] = await service.answer({
      method: request.method,
      path: request.url,
      body
    })
    response.writeHead(status).end(content)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return Object.assign(service, { url: `http://127.0.0.1:${server.address().port}` })
}

export const s3Error = (status, code) => [status, `<Error><Code>${code}</Code></Error>`]

/** A bucket in memory. `work` is what it does with a call when nothing is wrong. */
async function startBucket() {
  const files = new Map()
  function work({ method, path, body }) {
    if (method === 'GET')
      return files.has(path) ? [200, files.get(path)] : s3Error(404, 'NoSuchKey')
    if (method === 'PUT') files.set(path, body)
    else files.delete(path)
    return [method === 'PUT' ? 200 : 204]
  }
  return Object.assign(await startService(work), { files, work })
}

/** One real server with its photos in such a bucket, a signed-in owner, and the database's rows. */
export async function serverWithBucket(settings = {}) {
  const bucket = await startBucket()
  const { environment, start, signUp } = await realInstallation({
    S3_URL: bucket.url,
    S3_ACCESS_KEY_ID: 'rental',
    S3_SECRET_ACCESS_KEY: 'rental-secret',
    ...settings
  })
  const server = await start()
  const rows = await connectDirectly(environment.DATABASE_URL)

  let people = 0
  const person = async (role) => server.as(await signUp(server, role, `+91916090000${++people}`))
  const makeDue = (kind) =>
    rows(`update jobs set run_at = '2000-01-01' where kind = '${kind}' and lease_id is null`)
  return { bucket, server, start, rows, makeDue, person, owner: await person('owner') }
}
