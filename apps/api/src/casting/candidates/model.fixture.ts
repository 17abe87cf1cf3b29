// One artist and one call, as the written rules describe them. It shares no code with the product.
// Each action says whether the rules allow it.

const LIVE =
  'applied shortlisted invited accepted scheduled auditioned callback hold offered booked'.split(
    ' ',
  );
const rank = (stage?: string) => LIVE.indexOf(stage ?? '');
const DAY = 86_400_000;
export const SLOT_MS = 1_800_000;

export interface ModelCall {
  closesAt: number;
  openings: number;
  pairs: Pair[];
}
interface Slot {
  wasMoved?: boolean;
  id?: string;
  status: string;
  start: number;
  everConfirmed?: boolean;
  isUnanswered?: boolean;
  needsNewTime?: boolean;
}
interface Invite {
  id?: string;
  status: string;
  sentAt: number;
  slot?: Slot;
}

interface Request {
  id?: string;
  status: string;
}

export class Pair {
  stage?: string;
  application?: string;
  isLinked = false;
  hasDroppedOut = false;
  invites: Invite[] = [];
  requests: Request[] = [];
  slots: Slot[] = [];
  messages = 0;
  notifications = 0;

  constructor(
    readonly call: ModelCall,
    readonly clock: { now: number },
  ) {}

  private get isOpen() {
    return this.clock.now < this.call.closesAt;
  }

  private get openInvite() {
    return this.invites.find(({ status }) => status === 'sent' || status === 'accepted');
  }

  private waitsForInvite = (slot: Slot) =>
    this.invites.some((invite) => invite.slot === slot && invite.status === 'sent');

  private forward(stage: string) {
    if (rank(stage) <= rank(this.stage)) return;
    this.stage = stage;
    this.hasDroppedOut = false;
  }

  private furthestThatHolds() {
    const counts = (slot: Slot) =>
      slot.status === 'confirmed' ||
      (slot.status === 'proposed' && !slot.isUnanswered && !this.waitsForInvite(slot));
    const hasRequest = (wanted: string) => this.requests.some(({ status }) => status === wanted);
    const holds: Record<string, unknown> = {
      auditioned: this.slots.some(({ status }) => status === 'done'),
      scheduled: this.slots.some(counts),
      accepted: this.openInvite?.status === 'accepted' || hasRequest('answered'),
      invited: this.openInvite?.status === 'sent' || hasRequest('sent'),
      shortlisted: this.isLinked,
      applied: ['new', 'viewed', 'shortlisted'].includes(this.application ?? ''),
      declined:
        this.application === 'withdrawn' ||
        [...this.invites, ...this.requests, ...this.slots].some(
          ({ status }) => status === 'declined',
        ),
      rejected: this.application === 'rejected',
    };
    return Object.keys(holds).find((stage) => holds[stage] && rank(stage) <= rank(this.stage));
  }

  private undo() {
    if (rank(this.stage) >= 0 && rank(this.stage) < rank('callback'))
      this.stage = this.furthestThatHolds();
  }

  private release(slot: Slot, isTold = true) {
    if (slot.everConfirmed && isTold && slot.start + SLOT_MS > this.clock.now) this.messages++;
    Object.assign(slot, { status: 'cancelled', needsNewTime: false });
  }

  private endInvite(invite: Invite, status: string) {
    invite.status = status;
    if (invite.slot?.status === 'proposed') this.release(invite.slot);
    this.undo();
  }

  private end(stage: string) {
    if (rank(this.stage) >= 0) {
      this.hasDroppedOut = stage === 'declined' && rank(this.stage) >= rank('hold');
      this.stage = stage;
    }
    for (const slot of this.slots) {
      slot.needsNewTime = false;
      const isHeld = slot.status === 'proposed' || slot.status === 'confirmed';
      if (isHeld && slot.start > this.clock.now) this.release(slot, stage !== 'declined');
    }
    if (this.openInvite) this.endInvite(this.openInvite, 'cancelled');
    for (const request of this.requests)
      if (request.status === 'sent') request.status = 'cancelled';
    if (stage === 'declined') return;
    if (this.application && this.application !== 'withdrawn') this.application = 'rejected';
    this.isLinked = false;
  }

  apply() {
    if (!this.isOpen || this.application) return false;
    this.application = 'new';
    this.notifications++;
    this.forward('applied');
    return true;
  }

  setApplication(status: string) {
    const was = this.application;
    if (was === status) return true;
    if (was === 'withdrawn') return false;
    this.application = status;
    if (status === 'withdrawn') {
      this.notifications++;
      this.end('declined');
    } else if (status === 'shortlisted') this.shortlist();
    else if (status === 'rejected') {
      if (rank(this.stage) >= 0) this.end('rejected');
      this.isLinked = false;
    } else if (was === 'shortlisted') this.unshortlist();
    else if (this.stage === 'rejected' || this.stage === 'released') this.forward('applied');
    return true;
  }

  shortlist() {
    this.isLinked = true;
    if (this.application && this.application !== 'withdrawn') this.application = 'shortlisted';
    this.forward('shortlisted');
    return true;
  }

  unshortlist() {
    this.isLinked = false;
    if (this.application === 'shortlisted') this.application = 'viewed';
    this.undo();
    return true;
  }

  invite(start?: number) {
    if (!this.isOpen || this.openInvite) return false;
    const slot = start === undefined ? undefined : this.addSlot(start);
    this.invites.push({ status: 'sent', sentAt: this.clock.now, slot });
    this.forward('invited');
    return true;
  }

  setInvite(invite: Invite, status: string) {
    if (invite.status === status) return true;
    if (invite !== this.openInvite) return false;
    if (status !== 'cancelled') this.notifications++;
    invite.status = status;
    if (status === 'declined') this.end('declined');
    if (status !== 'accepted') this.endInvite(invite, status);
    else {
      this.forward('accepted');
      if (invite.slot?.status === 'proposed' && invite.slot.start > this.clock.now) {
        if (invite.slot.wasMoved) this.forward('scheduled');
        else this.confirm(invite.slot);
      }
    }
    return true;
  }

  ask() {
    if (!this.isOpen && !this.stage) return false;
    this.requests.push({ status: 'sent' });
    this.forward('invited');
    return true;
  }

  setRequest(request: Request, status: string) {
    if (request.status === status) return true;
    if (request.status !== 'sent') return false;
    request.status = status;
    if (status !== 'cancelled') this.notifications++;
    if (status === 'answered') this.forward('accepted');
    else if (status === 'declined') this.end('declined');
    else this.undo();
    return true;
  }

  private addSlot(start: number) {
    for (const slot of this.slots) slot.needsNewTime = false;
    this.slots.push({ status: 'proposed', start });
    return this.slots.at(-1);
  }

  private confirm(slot: Slot) {
    Object.assign(slot, { status: 'confirmed', everConfirmed: true });
    this.forward('scheduled');
  }

  propose(start: number) {
    this.addSlot(start);
    this.forward('scheduled');
    return true;
  }

  move(slot: Slot, start: number) {
    if (slot.status === 'done' || slot.status === 'cancelled') return false;
    slot.wasMoved = true;
    Object.assign(slot, { status: 'proposed', start, isUnanswered: false, needsNewTime: false });
    if (slot.everConfirmed) this.messages++;
    this.forward('scheduled');
    if (this.waitsForInvite(slot)) this.undo();
    return true;
  }

  setSlot(slot: Slot, status: string) {
    if (slot.status === status) return true;
    if (slot.status === 'done' || slot.status === 'cancelled') return false;
    if (status === 'cancelled') this.release(slot);
    else if (slot.status === 'declined' || slot.start <= this.clock.now) return false;
    else {
      this.notifications++;
      if (status === 'confirmed') this.confirm(slot);
      else Object.assign(slot, { status, needsNewTime: true });
    }
    if (status !== 'confirmed') this.undo();
    return true;
  }

  decide(stage: string) {
    if (stage === this.stage) return true;
    if (stage === 'shortlisted') {
      this.shortlist();
      if (rank(this.stage) >= rank('callback')) this.stage = this.furthestThatHolds();
      return true;
    }
    const booked = this.call.pairs.filter((pair) => pair.stage === 'booked').length;
    if (rank(this.stage) < 0 || (stage === 'booked' && booked >= this.call.openings)) return false;
    if (rank(stage) < 0) this.end(stage);
    else this.stage = stage;
    if (this.application === 'new') this.application = 'viewed';
    if (rank(stage) >= rank('hold')) for (const pair of this.call.pairs) pair.hasDroppedOut = false;
    return true;
  }

  /** What the clock, or closing the call, has done. */
  age() {
    const { now } = this.clock;
    for (const slot of this.slots) {
      if (slot.status !== 'confirmed' || slot.start + SLOT_MS > now) continue;
      slot.status = 'done';
      if (rank(this.stage) >= 0) this.forward('auditioned');
    }
    for (const invite of this.invites) {
      const hasLapsed = !this.isOpen || invite.sentAt + 14 * DAY <= now;
      if (invite.status === 'sent' && hasLapsed) this.endInvite(invite, 'expired');
    }
    for (const slot of this.slots) {
      if (slot.status !== 'proposed' || slot.isUnanswered || slot.start > now) continue;
      slot.isUnanswered = true;
      this.undo();
    }
  }
}
