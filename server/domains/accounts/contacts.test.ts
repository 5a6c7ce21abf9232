import { describe, expect, it } from 'vitest'

import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { signInCalls } from '../../testing/sign-in'
import { useServer } from '../../testing/use-server'

const server = useServer()
const { request, refresh, signIn, statusOfMe } = signInCalls(server)

let emails = 0
const newEmail = () => `person${++emails}@example.com`

const enterCode = (person, identifier) =>
  person.try.post('/me/contacts/verify', { identifier, code: '000000' })

async function prove(person, identifier) {
  await person.post('/me/contacts/request', { identifier })
  return enterCode(person, identifier)
}

/** Signed in by e-mail and onboarded, with the phone still to prove. */
async function halfMade(email, phone = server.newPhone()) {
  const person = await signIn(email)
  await person.post('/me/onboarding', { role: 'owner', name: 'Second Try', phone })
  return person
}

describe('adding a contact', () => {
  it('takes only a code sent to that person for that purpose', async () => {
    const [person, other] = [await server.person('tenant'), await server.person('tenant')]
    const phone = server.newPhone()
    await request(phone)
    await other.post('/me/contacts/request', { identifier: phone })
    expect((await enterCode(person, phone)).status).toBe(400)

    expect((await prove(person, phone)).body.phone).toBe(phone)
    expect((await signIn(phone)).user.id).toBe(person.id)
  })

  it('never takes it from a finished account, removed staff and active e-mail users included', async () => {
    const person = await server.person('tenant')
    const active = await server.person('owner', { phone: null, email: newEmail() })
    await addListing(server, active)
    const removedStaff = await server.person(null, { name: 'Sunil Staff' })

    for (const holder of [await server.person('tenant'), removedStaff, active]) {
      expect((await prove(person, holder.phone ?? holder.email)).status).toBe(409)
    }
    expect((await prove(active, person.phone)).status).toBe(409)
    expect(await person.get('/me')).toMatchObject({ phone: person.phone, email: null })
    expect((await active.get('/me')).email).toBe(active.email)
  })

  it.each([signIn, halfMade])('takes an e-mail from an account left at step %$', async (begin) => {
    const [person, email] = [await server.person('tenant'), newEmail()]
    const abandoned = await begin(email)

    expect((await prove(person, email)).body).toMatchObject({ id: person.id, email })
    expect((await signIn(email)).user.id).toBe(person.id)
    expect(await statusOfMe(abandoned)).toBe(401)
  })

  it('takes a phone from an unfinished account, with the invitation that waits for it', async () => {
    const { user } = await signIn()
    await (await server.person('owner')).post('/staff', { name: 'Sunil', phone: user.phone })
    const person = await halfMade(newEmail(), user.phone)

    const { body } = await prove(person, user.phone)
    expect(body).toMatchObject({ id: person.user.id, phone: user.phone, unprovenPhone: null })
    expect((await person.get('/me/invitations')).items).toHaveLength(1)
  })

  it('remembers a corrected number until it is proven', async () => {
    const [person, phone] = [await halfMade(newEmail()), server.newPhone()]
    await person.post('/me/contacts/request', { identifier: phone })
    expect(await person.get('/me')).toMatchObject({ phone: null, unprovenPhone: phone })
  })

  it('cannot be done through PATCH /me, nor can the role be changed there', async () => {
    const person = await server.person('tenant')
    expect((await person.try.patch('/me', { phone: server.newPhone() })).status).toBe(400)
    expect(await person.patch('/me', { name: 'Zed', role: 'owner' })).toMatchObject({
      name: 'Zed',
      role: 'tenant'
    })
  })
})

describe('a phone user who signs in by a new e-mail and proves their phone', () => {
  it('ends up in their one account, on the same tokens, and on that device alone', async () => {
    const [tenant, email] = [await server.person('tenant'), newEmail()]
    const [person, elsewhere] = [await halfMade(email, tenant.phone), await signIn(email)]
    const socket = await person.connect()
    const account = { id: tenant.id, role: 'tenant', name: tenant.name, phone: tenant.phone, email }

    expect((await prove(person, tenant.phone)).body).toMatchObject(account)

    expect(await person.get('/me')).toMatchObject(account)
    expect(await tenant.get('/me')).toMatchObject(account)
    expect((await signIn(email)).user).toMatchObject(account)
    expect([(await refresh(person)).status, await statusOfMe(elsewhere)]).toEqual([200, 401])
    await expect.poll(() => socket.connected).toBe(false)
  })

  it('keeps the e-mail that the account already has', async () => {
    const [tenant, email] = [await server.person('tenant', { email: newEmail() }), newEmail()]
    const { body } = await prove(await halfMade(email), tenant.phone)
    expect(body).toMatchObject({ id: tenant.id, email: tenant.email })
    expect((await signIn(email)).user).toMatchObject({ role: null, name: '' })
  })

  it.runIf(onPostgres)('has one account even when both devices prove at once', async () => {
    for (let round = 0; round < 5; round++) {
      const [tenant, email] = [await server.person('tenant'), newEmail()]
      const person = await halfMade(email)
      const answers = await Promise.all([prove(person, tenant.phone), prove(tenant, email)])
      expect(answers.filter(({ status }) => status >= 500)).toEqual([])
      expect((await signIn(email)).user.id).toBe(tenant.id)
    }
  })
})

it('removes an e-mail, unless it is the only way to sign in', async () => {
  const tenant = await server.person('tenant', { email: newEmail() })
  expect(await tenant.delete('/me/contacts/email')).toMatchObject({ email: null })
  expect((await signIn(tenant.email)).user.id).not.toBe(tenant.id)

  const person = await halfMade(newEmail())
  expect((await person.try.delete('/me/contacts/email')).body.error.code).toBe('only_contact')
})
