/** Kept from the scene's own manager too. */
const OWNERS_RECORDS = [
  ...['conversation', 'order', 'payment', 'invitation'],
  'notification',
  'workPayment'
]

/** Shared with the scene's manager, and with no one else on the team. */
const PROPERTY_RECORDS = [
  // A stay's id is its resident's. Its amounts are the owner's alone.
  ...['paidBooking', 'stayInvitation'],
  ...['tenant', 'visitRequest', 'visit', 'hostedVisit', 'joinRequest'],
  ...['ticket', 'task', 'repair', 'commonFault', 'emergency', 'ticketPhoto'],
  'buildingNotice',
  'schedule'
]

/** Makes all of the scene's records, and gives the text that each kind of outsider must never get. */
export async function secretsOf(scene) {
  const fromManager = await scene.getEach(OWNERS_RECORDS)
  const fromColleague = [
    ...fromManager,
    ...(await scene.getEach(PROPERTY_RECORDS)),
    scene.tenant.phone
  ]
  const fromStranger = [
    ...fromColleague,
    ...(await scene.getEach(['staff', 'draft'])),
    ...['owner', 'staff', 'manager'].map((role) => scene[role].phone)
  ]
  return { fromManager, fromColleague, fromStranger }
}

export function leaked(secrets, body) {
  const text = JSON.stringify(body)
  return secrets.filter((secret) => text.includes(secret))
}
