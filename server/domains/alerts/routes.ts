import { eq } from 'drizzle-orm'

import { chooseAlertChannel, getAlertSettings } from '@/contract/alerts'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { alertChannelChoices, alerts as waitingAlerts } from '../../db/schema/alerts'
import { on } from '../../hooks'
import { route, type Domain } from '../../http/route'
import { alertRaised } from '../notifications'
import { accountErased } from '../people'
import { alertSettingsOf, chooseChannel } from './channels'
import { announceEmergencySent, sendEmergencyMessage } from './emergencies'
import { queueNews, sendNews } from './news'

async function eraseAlerts(tx: Context, { id }: { id: string }): Promise<void> {
  await tx.db.delete(waitingAlerts).where(eq(waitingAlerts.userId, id))
  await tx.db.delete(alertChannelChoices).where(eq(alertChannelChoices.userId, id))
}

export const alerts: Domain = {
  routes: [
    route(getAlertSettings, (ctx, { actor }) => alertSettingsOf(ctx, actor.id)),

    route(chooseAlertChannel, async (ctx, { actor, body }) => {
      const settings = await chooseChannel(ctx, actor.id, body.channel)
      announce(ctx, [actor.id], { topic: 'me' })
      return settings
    })
  ],
  jobs: [sendNews, sendEmergencyMessage, announceEmergencySent],
  hooks: [on(alertRaised, queueNews), on(accountErased, eraseAlerts)]
}
