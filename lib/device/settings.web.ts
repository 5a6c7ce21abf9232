import { toast } from '@/lib/toast'

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  toast.info('Change this in your browser', {
    body: 'Tap the icon beside the address, then Permissions.'
  })
}
