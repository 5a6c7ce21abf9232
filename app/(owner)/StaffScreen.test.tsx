import { screen, userEvent } from '@testing-library/react-native'
import { Share } from 'react-native'

import { inviteStaff, listSentInvitations } from '@/contract/invitations'
import { listOwnProperties } from '@/contract/properties'
import {
  listStaff,
  removeStaffMember,
  setAssignmentRule,
  updateStaffMember
} from '@/contract/staff'
import { getQuoteLimits } from '@/contract/tickets/quotes'
import { listTradespeople } from '@/contract/tradespeople'
import { refusal, renderScreen, server, setNetwork } from '@/lib/testing'
import { invitation, pageWith } from '@/lib/testing/invitations'
import { listingWith } from '@/lib/testing/listings'

import StaffScreen from './StaffScreen'

const ravi = {
  id: 'ravi',
  name: 'Ravi Kumar',
  phone: '+919000000003',
  trades: ['plumbing'],
  automaticFor: [],
  manages: []
}

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }))

async function openWith(team, invited = []) {
  server.on(listStaff, pageWith(...team))
  server.on(listTradespeople, pageWith())
  server.on(getQuoteLimits, { automaticLimit: null, managerLimit: null })
  server.on(listSentInvitations, pageWith(...invited))
  await renderScreen(<StaffScreen />, { as: 'owner' })
}

test('keeps what was typed when an invitation is refused', async () => {
  server.on(inviteStaff, refusal(400, 'Refused', { phone: 'That is your own number' }))
  await openWith([])
  expect(await screen.findByText('No staff yet')).toBeOnTheScreen()

  await press('Invite staff')
  await userEvent.paste(await screen.findByLabelText('Name'), 'Suresh')
  await userEvent.paste(screen.getByLabelText('Phone number'), '90000 00002')
  await press('Electrical', 'checkbox')
  await press('Send invitation')

  expect(await screen.findByText('That is your own number')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Suresh')
  expect(server.callsTo(inviteStaff)).toEqual([
    { name: 'Suresh', phone: '90000 00002', trades: ['electrical'] }
  ])
})

test('passes an invitation on through the phone’s share sheet, also offline', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openWith([], [invitation()])
  await screen.findByText('Yet to accept')
  await setNetwork(false)

  await press('Share Meera’s invitation')

  expect(share.mock.calls[0][0].message).toContain('Sign in with +91 91609 12345')
  expect(screen.getByRole('button', { name: 'Withdraw Meera’s invitation' })).toBeDisabled()
})

test('sets a rule and trades, and asks before removing someone', async () => {
  server.on(setAssignmentRule, { category: 'cleaning', assigneeId: 'ravi' })
  server.on(updateStaffMember, ravi)
  server.on(removeStaffMember, { ok: true })
  await openWith([ravi])

  await press(/^Ravi Kumar/)
  await press('Appliance', 'checkbox')
  await press('Save trades')
  expect(server.callsTo(updateStaffMember)).toEqual([
    { userId: 'ravi', trades: ['plumbing', 'appliance'] }
  ])

  await press(/^Cleaning/)
  await press(/Ravi Kumar/, 'radio')
  expect(server.callsTo(setAssignmentRule)).toEqual([{ category: 'cleaning', assigneeId: 'ravi' }])

  await press(/^Ravi Kumar/)
  await press(/Remove from staff/)
  expect(server.callsTo(removeStaffMember)).toEqual([])
  await press('Remove')
  expect(server.callsTo(removeStaffMember)).toEqual([{ userId: 'ravi' }])
})

test('makes a manager only once a property is chosen, and keeps the choice after a refusal', async () => {
  const twins = ['1st Main', '2nd Main'].map((id) =>
    listingWith({ id, title: 'Flat', address: id })
  )
  server.on(listOwnProperties, pageWith(listingWith({ id: 'pg', title: 'Sunrise PG' }), ...twins))
  server.on(updateStaffMember, refusal(400, 'One may have been deleted.'))
  await openWith([ravi])

  await press(/^Ravi Kumar/)
  await press(/Make manager/)
  expect(await screen.findByText('Cannot see income, payments or chats')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Make manager' })).toBeDisabled()
  expect(await screen.findByRole('checkbox', { name: 'Flat, 2nd Main' })).not.toBeChecked()
  await press('Sunrise PG', 'checkbox')
  await press('Make manager')
  expect(screen.getByRole('checkbox', { name: 'Sunrise PG' })).toBeChecked()

  await press(/All properties/, 'radio')
  await press('Make manager')
  expect(server.callsTo(updateStaffMember)).toEqual([
    { userId: 'ravi', manages: ['pg'] },
    { userId: 'ravi', manages: 'all' }
  ])
})

test('says what passes to the owner before taking a manager’s properties away', async () => {
  server.on(listOwnProperties, pageWith(listingWith({ id: 'pg', title: 'Sunrise PG' })))
  server.on(updateStaffMember, ravi)
  await openWith([{ ...ravi, manages: 'all' }])

  await press(/^Ravi Kumar/)
  await press(/Change which properties/)
  await press(/Only the ones I choose/, 'radio')
  await press('Sunrise PG', 'checkbox')
  expect(screen.getByText(/at the other properties pass to you/)).toBeOnTheScreen()
  await press('Close')

  await press(/^Ravi Kumar/)
  await press(/They stay on your staff/)
  expect(server.callsTo(updateStaffMember)).toEqual([])
  await press('Remove as manager')
  expect(server.callsTo(updateStaffMember)).toEqual([{ userId: 'ravi', manages: [] }])
})
