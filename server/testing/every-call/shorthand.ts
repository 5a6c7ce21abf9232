export const [tenant, owner, staff] = [['tenant'], ['owner'], ['staff']]
export const manager = ['manager']
export const team = [...owner, ...manager]
export const both = [...tenant, ...owner]
export const crew = [...owner, ...staff]
export const all = [...both, ...staff]

export const about = (by, on, send?) => ({ by, on: [on].flat(), send })
export const naming = (by, send, strangers?) => ({ by, send, strangers })
export const own = (by, send?, on?) => ({ by, send, on, strangers: 'own' })
export const signedIn = (send?, on?) =>
  own([...new Set([...all, ...manager]), 'newcomer'], send, on)
export const open = (send?, on?) => ({ by: ['nobody'], send, on, strangers: 'own' })
/** Open only to a signed link or message, whoever is signed in. */
export const signed = (status, on?) => ({ by: [], on, refusal: [status] })

export const idOf = async (record) => (await record).id
