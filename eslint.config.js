const { readdirSync } = require('node:fs')

const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const appLayers = ['app', 'components', 'hooks', 'lib', 'utils', 'constants']
const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

/** Lowest first. A domain that is missing here may import no other, and none may import it. */
const domainLayers = [
  ...['system', 'places', 'media', 'people', 'notifications', 'auth', 'alerts'],
  ...['properties', 'bookings', 'payments', 'search', 'invitations', 'staff', 'residents'],
  ...['imports', 'links', 'joining', 'building-notices'],
  ...[
    'erasure',
    'accounts',
    'visits',
    'sharing',
    'tickets',
    'payables',
    'schedules',
    'chat',
    'reports',
    'today'
  ]
]

const domainZones = readdirSync(`${__dirname}/server/domains`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const below = domainLayers.slice(0, Math.max(domainLayers.indexOf(name), 0))
    return {
      target: `server/domains/${name}`,
      from: 'server/domains',
      except: [name, ...below.map((lower) => `${lower}/index.ts`)],
      message: 'A domain imports only the index.ts of a lower one. To reach upward, use a hook.'
    }
  })

const zones = [
  ...domainZones,
  ...appLayers.map((layer, depth) => ({
    target: layer,
    from: [...appLayers.slice(0, depth), 'server'],
    message: `Imports run one way: ${appLayers.join(' → ')}.`
  })),
  { target: 'contract', from: [...appLayers, 'server'], message: 'The contract imports no side.' },
  { target: 'server', from: appLayers, message: 'The server shares only the contract.' },
  {
    target: 'server/db',
    from: ['server/domains', 'server/http', 'server/demo'],
    message: 'The database layer knows no domain.'
  },
  {
    target: 'server/domains/*/!(index.ts)',
    from: 'server/domains/*/routes.ts',
    message: 'Imports run one way: routes → service → queries → db.'
  },
  {
    target: 'server/domains/*/*queries.ts',
    from: 'server/domains/*/*service.ts',
    message: 'Imports run one way: routes → service → queries → db.'
  },
  {
    target: ['server/domains', 'server/http', 'server/gateways'],
    from: 'server/demo',
    message: 'No stand-in may be reachable from a real server.'
  }
]

module.exports = defineConfig([
  {
    ignores: ['dist', '.expo', '.cache', '.data', 'test-results', 'ios', 'android']
  },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules']
    },
    // tsc checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }]
    }
  },
  {
    // The packed server is installed without the phone's libraries.
    files: ['{server,contract}/**/*.{ts,mjs}'],
    ignores: tests,
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] }
  },
  {
    files: ['server/**/*.ts'],
    ignores: [...tests, 'server/gateways/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
          'TaggedTemplateExpression TemplateElement[value.raw=/\\b(now\\(\\)|current_(date|timestamp))/i]'
        ].map((selector) => ({ selector, message: 'The time comes from ctx.clock.' }))
      ]
    }
  },
  {
    files: ['*.{js,mts}', 'scripts/**', 'server/**', 'bench/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off'
    }
  },
  {
    files: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'CallExpression[callee.property.name="retryTimes"]',
          'CallExpression[callee.name=/^(it|test|describe)$/] > ObjectExpression > Property[key.name="retry"]'
        ].map((selector) => ({ selector, message: 'A test must pass the first time.' }))
      ]
    }
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } }
])
