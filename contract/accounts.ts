import { z } from 'zod'

import { identifier, phone } from './contacts'
import { endpoint, roles, type Received } from './endpoint'
import { digits, done, text } from './fields'
import { notificationSettings } from './notifications'
import { managedProperties } from './rights'
import { MINUTE } from './time'

export const CODE_LENGTH = 6
export const CODE_LIFE = 5 * MINUTE

export const personName = text('a name', { max: 80 })

export const oneTimeCode = digits(
  new RegExp(`^\\d{${CODE_LENGTH}}$`),
  `The code has ${CODE_LENGTH} digits`
)

export const user = z.object({
  id: z.string(),
  role: z.enum(roles).nullable(),
  name: z.string(),
  /** Only a phone or e-mail proven by a code stands here. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** The number given at onboarding, until its code is entered. */
  unprovenPhone: z.string().nullable(),
  ownerId: z.string().nullable(),
  /** The properties that a staff member manages. Empty for everyone else. */
  manages: managedProperties,
  notificationSettings,
  createdAt: z.date()
})
export type User = Received<typeof user>

const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Kept past sign-out and sent with codes, so that strangers cannot lock this device out. */
  deviceKey: z.string()
})
export type Tokens = Received<typeof tokens>

const codeRequest = z.object({
  identifier,
  deviceKey: text('a device key', { max: 200 }).optional()
})
const codeEntry = codeRequest.extend({ code: oneTimeCode })
const codeSent = z.object({ identifier: z.string(), expiresInSeconds: z.number() })
const refreshTokenBody = z.object({ refreshToken: z.string().max(200) })

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/otp/request',
  summary: 'Send a sign-in code to a phone or e-mail',
  access: 'public',
  body: codeRequest,
  response: codeSent
})

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  summary: 'Sign in with a code, creating the account if it is new',
  access: 'public',
  body: codeEntry,
  response: tokens.extend({ user })
})

export const refreshTokens = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for a new pair',
  access: 'public',
  body: refreshTokenBody,
  response: tokens
})

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the sign-in that a refresh token belongs to',
  access: 'public',
  body: refreshTokenBody,
  response: done
})

export const signOutOtherDevices = endpoint({
  method: 'POST',
  path: '/auth/sign-out-others',
  summary: 'End all of your sign-ins but this one',
  access: 'signed-in',
  response: done
})

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read your account',
  access: 'signed-in',
  response: user
})

export const completeOnboarding = endpoint({
  method: 'POST',
  path: '/me/onboarding',
  summary: 'Pick a role and give a name and phone number',
  access: 'signed-in',
  body: z.object({
    role: z.enum(['tenant', 'owner'], 'Choose tenant or owner'),
    name: personName,
    phone
  }),
  response: user
})

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change your name or notification settings',
  access: 'signed-in',
  body: z.object({
    name: personName.optional(),
    notificationSettings: notificationSettings.partial().optional(),
    phone: z.never('Change your phone with a code, through /me/contacts/request').optional(),
    email: z.never('Change your e-mail with a code, through /me/contacts/request').optional()
  }),
  response: user
})

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account',
  access: 'signed-in',
  response: done
})

export const requestContactCode = endpoint({
  method: 'POST',
  path: '/me/contacts/request',
  summary: 'Send a code to a phone or e-mail that you want to add',
  access: 'signed-in',
  body: codeRequest,
  response: codeSent
})

export const verifyContactCode = endpoint({
  method: 'POST',
  path: '/me/contacts/verify',
  summary:
    'Add or replace a phone or e-mail with its code, and read the account that you are now in',
  access: 'signed-in',
  body: codeEntry,
  response: user
})

export const removeMyEmail = endpoint({
  method: 'DELETE',
  path: '/me/contacts/email',
  summary: 'Remove your e-mail',
  access: 'signed-in',
  response: user
})
