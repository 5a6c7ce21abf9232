/** A call takes the first tag that its path matches. */
export const tags = [
  { name: 'Demo', paths: /^\/demo/, description: 'On a demo server only.' },
  { name: 'Today', paths: /^\/today/, description: 'What needs an owner or a manager.' },
  {
    name: 'Links',
    paths: /^\/(links|home)|^\/properties\/[^/]+\/link$/,
    description: 'Opening a job, a visit or a listing with no account.'
  },
  {
    name: 'Joining a building',
    paths: /\/join/,
    description: 'A building’s link, and requests to join it.'
  },
  {
    name: 'Visits',
    paths: /visit|slot|agenda|availability/,
    description: 'Requests to see a listing, and the times on offer.'
  },
  {
    name: 'Paying for repairs',
    paths: /^\/payables|resident-share/,
    description: 'What workers are owed and were paid, and residents’ shares.'
  },
  {
    name: 'Planned work',
    paths: /^\/schedules/,
    description: 'Jobs that open a ticket on their day.'
  },
  {
    name: 'Tickets',
    paths: /^\/(tickets|reports)/,
    description: 'Maintenance tickets and their monthly report.'
  },
  {
    name: 'Building notices',
    paths: /^\/notices/,
    description: 'What the team posts for a building’s residents.'
  },
  {
    name: 'Staff and residents',
    paths: /staff|tradespeople|invitations|residents|me\/stays/,
    description: 'The people whom an owner invites, and outside tradespeople.'
  },
  {
    name: 'Bookings',
    paths: /booking|quote|payments|webhooks|income|occupancy/,
    description: 'Holds, payments, refunds and income.'
  },
  { name: 'Listings', paths: /properties/, description: 'Search, and an owner’s own listings.' },
  { name: 'Places', paths: /^\/(places|map)/, description: 'The place index and the map’s tiles.' },
  { name: 'Chat', paths: /^\/conversations/, description: 'Conversations and their messages.' },
  { name: 'Photos', paths: /^\/media/, description: 'Uploading and opening photos.' },
  {
    name: 'Notifications',
    paths: /notifications|devices|alerts/,
    description: 'The in-app list, and the texts and e-mails that follow it.'
  },
  {
    name: 'System',
    paths: /^\/(health|ready|me\/outcome)/,
    description: 'The state of the server, or of one write.'
  },
  { name: 'Accounts', paths: /^\/(auth|me)/, description: 'Signing in, and the account.' }
]
