import type { z } from 'zod'

import type { Right } from './rights'

export const roles = ['tenant', 'owner', 'staff'] as const
export type Role = (typeof roles)[number]

/** The links that `POST /links/open` turns into access to one record. */
export const recordLinkKinds = ['job', 'visit', 'listing'] as const
export type RecordLinkKind = (typeof recordLinkKinds)[number]

/** A list admits anyone with one of its roles or rights. `signed-in` needs no role yet. */
export type Access = 'public' | 'signed-in' | readonly (Role | Right)[]

/** One HTTP call. The server validates and documents it from this, and the app types it from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  access: Access
  /** The kinds of link that may make the call too. Its `:id`, if it has one, must be the link's record. */
  links?: readonly RecordLinkKind[]
  /** A create answers 201. */
  creates?: true
  /** A write that is harmless to repeat, or whose answer holds a secret. It takes no key. */
  repeatable?: true
  /** The media type of an answer that is not JSON. */
  produces?: string
  /** Takes one file as the multipart field `file`. */
  uploads?: true
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  response: z.ZodType
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition

/** Whether the call honours `Idempotency-Key`, so that its answer outlives a lost reply. */
export const takesKey = ({ method, access, repeatable }: Endpoint): boolean =>
  method !== 'GET' && access !== 'public' && !repeatable

/** A record after it has crossed the network, where every instant is an ISO string. */
export type Json<T> = T extends Date
  ? string
  : T extends object
    ? { [K in keyof T]: Json<T[K]> }
    : T

/** The record that the app receives for a response schema. */
export type Received<S extends z.ZodType> = Json<z.output<S>>

export type ResponseOf<E extends Endpoint> = Received<E['response']>

/** What a caller sends as one part of a request, or `unknown` when the call has no such part. */
export type SentPart<E, Part extends 'params' | 'query' | 'body'> =
  E extends Record<Part, infer S extends z.ZodType> ? z.input<S> : unknown
