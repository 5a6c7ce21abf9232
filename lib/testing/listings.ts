const cover = { id: 'photo-1', url: '/media/photo-1', thumbUrl: '/media/photo-1/thumb' }

export const listingWith = (fields = {}) => ({
  id: 'listing-1',
  ownerId: 'owner-1',
  ownerName: 'Omkar Owner',
  title: 'Sunny 2 BHK',
  type: 'flat',
  description: 'A bright flat on a quiet street.',
  address: '4, Temple Road',
  area: 'Baner',
  city: 'Pune',
  postalCode: '411045',
  lat: 18.561,
  lng: 73.781,
  rentMonthly: 15_000_000,
  nightlyRate: null,
  deposit: 3_000_000,
  amenities: ['Lift'],
  bedrooms: 2,
  status: 'available',
  verified: true,
  slotStart: '09:00',
  slotEnd: '20:00',
  createdAt: '2027-01-01T06:30:00.000Z',
  cover,
  photos: [{ ...cover, width: 800, height: 600, order: 0 }],
  availability: { state: 'now', from: '2027-01-06', bedsLeft: null },
  ...fields
})

export const visitSettingsWith = (fields = {}) => ({
  title: 'Sunny 2 BHK',
  hours: { from: '09:00', to: '20:00' },
  hostId: 'owner-1',
  hosts: [{ id: 'owner-1', name: 'Omkar Owner' }],
  autoConfirm: false,
  visitorsPerSlot: 1,
  offersVideoCall: false,
  meetingInstructions: null,
  collisions: [],
  ...fields
})
