import { DAY, dayOf, MINUTE } from '@/contract/time'

const LENGTH = 30 * MINUTE

function median(values) {
  const sorted = values.toSorted((a, b) => a - b)
  const middle = (sorted.length - 1) / 2
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
}

/**
 * One listing's visits as docs/visit-rules.md tells it, with times in milliseconds. A change gives the
 * name of any rare case that it met.
 */
export class VisitModel {
  visits = []
  bookedAt = new Map()
  /** By host. */
  blockedDays = new Map()
  places = 1

  constructor(now, owner) {
    this.now = now
    this.owner = this.host = owner
  }

  of = (tenant) => this.visits.filter((visit) => visit.tenant === tenant)
  waiting = () => this.visits.filter(({ status }) => status === 'pending')
  liveOf = (tenant) =>
    this.of(tenant).filter(({ status }) => ['pending', 'confirmed'].includes(status))
  relativesOf = (visit) =>
    this.visits.filter((each) => each !== visit && each.request === visit.request)

  heldAt = (time) =>
    this.visits.filter(({ status, start }) => status === 'confirmed' && start === time)
  placesLeft = (time) => Math.max(0, this.places - this.heldAt(time).length)

  areFree = (times, host = this.host) =>
    times.every(
      (time) =>
        time > this.now() && dayOf(time) !== this.blockedDays.get(host) && this.placesLeft(time)
    )

  /** A slot may have room and already be this tenant's. */
  areFreeFor = (tenant, times, host?) =>
    this.areFree(times, host) &&
    !times.flatMap(this.heldAt).some((visit) => visit.tenant === tenant)

  /** A proposal goes by its visit's host, and an offer by the listing's. */
  hostOfOffers = (visit) => (visit.status === 'confirmed' ? visit.host : this.host)

  mayRecordNoShow = ({ status, start, verdict }) =>
    ['confirmed', 'done'].includes(status) &&
    !verdict &&
    this.now() >= start + 15 * MINUTE &&
    this.now() <= start + 7 * DAY

  noShowsBesides = (visit) =>
    this.of(visit.tenant).filter((each) => each !== visit && each.noShow).length

  offer(visit, times) {
    visit.offers = times.toSorted((a, b) => a - b)
    visit.everOffered = [...visit.offers]
  }

  end(visit, status, { asksAgain = false, offers = [], at = this.now() } = {}) {
    Object.assign(visit, { status, asksAgain, endedAt: at, choices: [] })
    this.offer(visit, offers)
    if (status === 'declined' && !visit.isLost) visit.answeredAt = at
  }

  lose(visit, isGone) {
    if (!visit.choices.some(isGone)) return false
    visit.choices = visit.choices.filter((time) => !isGone(time))
    visit.isLost = !visit.choices.length
    if (visit.isLost) this.end(visit, 'declined', { asksAgain: true })
    return visit.isLost
  }

  followClock() {
    const isAhead = (time) => time > this.now()
    for (const visit of this.visits) {
      visit.offers = visit.offers.filter(isAhead)
      if (visit.status === 'confirmed' && !isAhead(visit.start + LENGTH)) {
        this.end(visit, 'done', { at: visit.start + LENGTH })
      } else if (visit.status === 'pending' && !visit.choices.some(isAhead)) {
        this.end(visit, 'cancelled', { asksAgain: true, at: Math.max(...visit.choices) })
      }
      visit.choices = visit.choices.filter(isAhead)
    }
  }

  add(id, tenant, request, choices, host = this.host) {
    for (const earlier of this.of(tenant)) {
      if (earlier.status !== 'confirmed') earlier.offers = []
      if (earlier.status === 'pending') this.end(earlier, 'cancelled')
    }
    const visit = {
      id,
      tenant,
      request,
      choices,
      host,
      status: 'pending',
      askedAt: this.now()
    }
    this.visits.push(Object.assign(visit, { offers: [], everOffered: [] }))
    return visit
  }

  ask(id, tenant, times) {
    const [live] = this.liveOf(tenant)
    const amended = this.of(tenant).find(({ choices }) => choices.includes(times[0]))
    if (amended) {
      Object.assign(amended, { choices: times, host: this.host })
      return 'amended'
    }
    const last = this.of(tenant)
      .toSorted((a, b) => a.endedAt - b.endedAt)
      .at(-1)
    const continues = !live && last?.asksAgain && last.endedAt > this.now() - 14 * DAY
    this.add(id, tenant, (continues ? last : live)?.request ?? id, times)
    return continues ? 'asked again' : undefined
  }

  hold(visit, start) {
    const replaced = this.relativesOf(visit).filter(
      ({ status, verdict }) => status === 'confirmed' || (status === 'done' && !verdict)
    )
    const news = replaced[0] && (replaced[0].status === 'done' ? 'moved after its time' : 'moved')
    for (const each of replaced) this.end(each, 'cancelled')
    Object.assign(visit, { status: 'confirmed', start, choices: [], wasConfirmed: true })
    if (this.placesLeft(start)) return news
    const lost = this.waiting().filter((rival) => this.lose(rival, (time) => time === start))
    return news ?? (lost.length && this.places > 1 ? 'lost to a full group' : undefined)
  }

  confirm(visit, start) {
    visit.answeredAt = this.now()
    return this.hold(visit, start)
  }

  accept(id, visit, start) {
    const isProposal = visit.status === 'confirmed'
    this.hold(this.add(id, visit.tenant, visit.request, [], this.hostOfOffers(visit)), start)
    return isProposal ? 'proposal taken' : undefined
  }

  cancel(visit, how) {
    const moves = visit.status === 'confirmed' ? this.relativesOf(visit) : []
    const hadOffers = moves.some(({ offers }) => offers.length)
    for (const move of moves) {
      move.offers = []
      if (move.status === 'pending') this.end(move, 'cancelled', { asksAgain: how.asksAgain })
    }
    this.end(visit, 'cancelled', how)
    return hadOffers ? 'offer ended with its visit' : undefined
  }

  decline(visit, how) {
    this.end(visit, 'declined', how)
    const standing = this.relativesOf(visit).find(({ status }) => status === 'confirmed')
    if (standing && !how.asksAgain) this.cancel(standing, how)
  }

  giveVerdict(visit) {
    if (!visit.verdict) for (const move of this.relativesOf(visit)) move.offers = []
    visit.verdict = true
  }

  /** Gives how many requests fell through. A manager's change reaches only their own times. */
  settle(by = this.owner) {
    const isReached = (host) => by === this.owner || by === host
    for (const visit of this.visits) {
      const host = this.hostOfOffers(visit)
      if (isReached(host)) visit.offers = visit.offers.filter((time) => this.areFree([time], host))
    }
    return this.waiting().filter(
      (visit) =>
        isReached(visit.host) && this.lose(visit, (time) => !this.areFree([time], visit.host))
    ).length
  }

  block(host, date) {
    this.blockedDays.set(host, date)
    return this.settle(host) ? 'lost to a block' : undefined
  }

  setPlaces(places) {
    const areFewer = places < this.places
    this.places = places
    return areFewer && this.settle() ? 'lost to fewer places' : undefined
  }

  setHost(host) {
    if (host === this.host) return undefined
    const passed = this.waiting().filter((visit) => visit.host === this.host)
    for (const visit of [...passed, this]) visit.host = host
    this.settle()
    return passed.length ? 'requests passed on' : undefined
  }

  mayHand = (visit, host) =>
    this.liveOf(visit.tenant).includes(visit) &&
    (visit.host === host ||
      (visit.status === 'confirmed'
        ? dayOf(visit.start) !== this.blockedDays.get(host)
        : visit.choices.some((time) => this.areFree([time], host))))

  hand(visit, host) {
    if (visit.host === host) return undefined
    visit.host = host
    this.lose(visit, (time) => !this.areFree([time], host))
    return `handed over, ${visit.status}`
  }

  /** The manager loses the listing, and with it their visits. */
  dropManager() {
    const passed = this.visits.filter(
      ({ host, status }) => host !== this.owner && ['pending', 'confirmed'].includes(status)
    )
    for (const visit of [...passed, this]) visit.host = this.owner
    return passed.length ? 'passed to the owner' : undefined
  }

  pause() {
    for (const visit of this.visits) visit.offers = []
    return this.waiting().filter((visit) => this.lose(visit, () => true)).length
      ? 'declined by a pause'
      : undefined
  }

  figures() {
    const count = (visits, key) => new Set(visits.map((visit) => visit[key])).size
    const attended = this.visits.filter(({ status, noShow }) => status === 'done' && !noShow)
    const waits = this.visits
      .filter(({ answeredAt }) => answeredAt)
      .map(({ answeredAt, askedAt }) => (answeredAt - askedAt) / MINUTE)
    return {
      requests: count(this.visits, 'request'),
      confirmed: count(
        this.visits.filter(({ wasConfirmed }) => wasConfirmed),
        'request'
      ),
      attended: count(attended, 'request'),
      booked: count(
        attended.filter(({ tenant, askedAt }) => this.bookedAt.get(tenant) >= askedAt),
        'tenant'
      ),
      medianAnswerMinutes: waits.length ? median(waits) : null
    }
  }
}
