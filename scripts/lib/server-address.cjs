const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$/

/** Stops a phone's release build that could not reach its server, or not safely. */
function checkServerAddress({ EXPO_PUBLIC_API_URL: server, DEMO_BUILD }) {
  if (!server) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_API_URL, the address of its server. ' +
        'A cloud build does not get .env, so set it in that build’s own environment.'
    )
  }
  const isDemo = DEMO_BUILD === '1' && server.startsWith('http://')
  if (/^https:\/\/[^\s/]\S*$/.test(server) || LOOPBACK.test(server) || isDemo) return
  throw new Error(
    `A release build needs an https:// server, but EXPO_PUBLIC_API_URL is ${server}. ` +
      'To build for a demo server on your own network, set DEMO_BUILD=1.'
  )
}

module.exports = { checkServerAddress }
