export const residentWith = (fields = {}) => ({
  id: 'resident-1',
  propertyId: 'listing-1',
  propertyTitle: 'Sunrise PG',
  name: 'Meera Pillai',
  phone: '+919160912345',
  room: '204',
  startDate: '2026-06-01',
  endDate: null,
  accepted: true,
  declined: false,
  source: 'resident',
  status: 'active',
  hasBed: true,
  ...fields
})

/** The first page of a list that holds just these. */
export const residentsPage = (...items) => ({
  items,
  nextCursor: null,
  counts: {
    all: items.length,
    notJoined: items.filter(({ accepted }) => !accepted).length,
    withoutBed: items.filter(({ hasBed }) => !hasBed).length
  }
})
