import { onWaking } from '@/lib/waking'

/** iOS tells a suspended app nothing about the network, so look again when it wakes. */
export const onNetworkHint = onWaking
