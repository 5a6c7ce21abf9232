import { readSecret, writeSecret } from '@/lib/device/secrets'

// It outlasts sign-out: it shows the server that this device is no stranger to the last account.
const SECRET = 'device-key'

export async function keepDeviceKey(deviceKey: string | undefined): Promise<void> {
  if (deviceKey) await writeSecret(SECRET, deviceKey)
}

/** The body of a call that asks for a code or enters one. */
export const withDeviceKey = async <Body>(body: Body): Promise<Body & { deviceKey?: string }> => ({
  ...body,
  deviceKey: (await readSecret(SECRET)) ?? undefined
})
