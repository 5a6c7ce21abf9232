import { finished } from 'node:stream/promises'

import fastifyMultipart from '@fastify/multipart'
import type { FastifyInstance, FastifyRequest } from 'fastify'

import { invalid, tooLarge } from '../errors'

export interface UploadRules {
  maxBytes: number
  maxFieldBytes: number
  /** The refusals. */
  tooLarge: string
  missing: string
}

interface Parts {
  bytes?: Buffer
  isTruncated?: boolean
  fields: Record<string, unknown>
}

/** For a domain's `setUp`. */
export async function acceptUploads(scope: FastifyInstance, rules: UploadRules): Promise<void> {
  await scope.register(fastifyMultipart, {
    limits: { fileSize: rules.maxBytes, files: 1, fields: 4, fieldSize: rules.maxFieldBytes },
    // The plugin's own check misses a limit that falls between two chunks of the stream.
    throwFileSizeLimit: false
  })
}

async function readParts(request: FastifyRequest): Promise<Parts> {
  const parts: Parts = { fields: {} }
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      parts.fields[part.fieldname] = part.value
      continue
    }
    parts.bytes = await part.toBuffer()
    if (part.file.truncated) return { ...parts, isTruncated: true }
  }
  return parts
}

/** The request's one file, and the text fields beside it. */
export async function receiveUpload(
  request: FastifyRequest,
  rules: UploadRules
): Promise<{ bytes: Buffer; fields: Parts['fields'] }> {
  const reading = readParts(request).catch(() => undefined)
  // The plugin waits for ever on a request that was cut off before it began to read.
  const unlessCutOff = finished(request.raw).then(
    () => reading,
    () => undefined
  )
  const parts = await Promise.race([reading, unlessCutOff])
  if (parts?.isTruncated) throw tooLarge(rules.tooLarge)
  if (!parts?.bytes) throw invalid('file', rules.missing)
  return { bytes: parts.bytes, fields: parts.fields }
}
