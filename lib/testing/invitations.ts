export const pageWith = (...items) => ({ items, nextCursor: null })

/** A staff invitation, with the fields that either side is sent. */
export const invitation = (fields = {}) => ({
  id: 'invitation-1',
  kind: 'staff',
  ownerId: 'owner-1',
  ownerName: 'Vikram Shetty',
  ownerPhone: '+919000000002',
  name: 'Meera',
  phone: '+919160912345',
  trades: [],
  stay: null,
  obstacle: null,
  createdAt: '2027-01-06T04:30:00.000Z',
  expiresAt: '2027-02-05T04:30:00.000Z',
  ...fields
})
