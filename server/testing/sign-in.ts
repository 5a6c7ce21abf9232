import { apiClient } from './client'

/** The calls of signing in. `from` may give the caller's `address` and `deviceKey`. */
export function signInCalls(server) {
  const post = (path, body, { address, deviceKey } = {}) =>
    server.anonymous.try.post(
      path,
      { ...body, deviceKey },
      address && { 'x-forwarded-for': address }
    )
  const request = (identifier, from?) => post('/auth/otp/request', { identifier }, from)
  const verify = (identifier, code = '000000', from?) =>
    post('/auth/otp/verify', { identifier, code }, from)
  const holding = ({ accessToken }) => apiClient(server.url, async () => accessToken)

  return {
    request,
    verify,
    refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    statusOfMe: async (tokens) => (await holding(tokens).try.get('/me')).status,
    /** Gives the tokens and the user, and a client that holds them. */
    async signIn(identifier = server.newPhone(), from?) {
      await request(identifier, from)
      const { body } = await verify(identifier, '000000', from)
      return { ...holding(body), ...body }
    }
  }
}
