import fastifySwagger from '@fastify/swagger'
import type { FastifyInstance } from 'fastify'
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject
} from 'fastify-type-provider-zod'

import { PRODUCT_NAME } from '@/contract/product'
import { version } from '@/package.json'

import type { Domain } from '../route'
import { aboutCall } from './operations'
import { schemaNames } from './schema-names'
import { tags } from './tags'

const DESCRIPTION = `Money is in paise, days are India's, and instants are ISO 8601 in UTC.

A write that is repeated with the same \`Idempotency-Key\` takes effect once, and gives its first answer again for 7 days. \`GET /me/outcome\` says what became of one without sending it again.`

const content = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } }
const retryAfter = {
  'Retry-After': {
    description: 'Seconds to wait before trying again.',
    schema: { type: 'integer' }
  }
} as const

const responses = {
  Refused: {
    description:
      '400 bad input, 401 not signed in, 403 never for this role, 404 missing or not yours, 409 refused in the current state, 413 too large.',
    content
  },
  TooOften: { description: 'Too often.', headers: retryAfter, content },
  Unavailable: {
    description: 'The server is overloaded, or its database or an outside service did not answer.',
    headers: retryAfter,
    content
  }
}

const failures = {
  429: { $ref: '#/components/responses/TooOften' },
  '4XX': { $ref: '#/components/responses/Refused' },
  503: { $ref: '#/components/responses/Unavailable' }
}

interface Document {
  paths: Record<string, Record<string, { responses: object }>>
  components: { schemas: Record<string, unknown> }
}

/** Gives every call its failures, and drops the `…Input` twin that the library makes of each record. */
function finish<Made>(made: Made): Made {
  const { paths, components } = made as Document
  for (const operation of Object.values(paths).flatMap(Object.values)) {
    Object.assign(operation.responses, failures)
  }
  for (const name of Object.keys(components.schemas)) {
    if (name.endsWith('Input')) delete components.schemas[name]
  }
  return made
}

/** Serves `/openapi.json`. Call it before the routes are added. */
export async function describeApi(app: FastifyInstance, domains: Domain[]): Promise<void> {
  const endpoints = domains.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint))
  const describeSchemas = createJsonSchemaTransform({ schemaRegistry: schemaNames })
  const addComponents = createJsonSchemaTransformObject({ schemaRegistry: schemaNames })

  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: PRODUCT_NAME, version, description: DESCRIPTION },
      servers: [{ url: '/' }],
      tags: tags.map(({ name, description }) => ({ name, description })),
      components: {
        responses,
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } }
      }
    },
    transform({ schema, ...call }) {
      const endpoint = endpoints.find(
        ({ method, path }) => path === call.url && method === call.route.method
      )
      return describeSchemas({
        ...call,
        schema: endpoint ? { ...schema, ...aboutCall(endpoint) } : { hide: true }
      })
    },
    transformObject: (document) => finish(addComponents(document))
  })
  app.get('/openapi.json', () => app.swagger())
}
