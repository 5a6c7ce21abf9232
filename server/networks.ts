import ipaddr from 'ipaddr.js'

/** What a limit counts as one address. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(address: string): string {
  // Some proxies add the caller's port, which changes with each connection.
  const host = address.replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3')
  if (!ipaddr.isValid(host)) return address
  const parsed = ipaddr.process(host)
  return parsed instanceof ipaddr.IPv6
    ? `${parsed.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(':')}::/64`
    : parsed.toString()
}
