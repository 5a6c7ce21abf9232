export default [
  { name: 'notices', as: 'owner', path: '/notices', shows: 'No water on', docs: true },
  { name: 'notice-new', as: 'manager', path: '/notices/new', shows: 'Which buildings?', docs: true }
]
