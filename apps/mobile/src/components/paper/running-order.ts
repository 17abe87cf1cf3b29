import { candidateIdOf, type RunningOrder, type Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import { html } from 'hono/html';
import { SLOT_TYPE_NAMES, slotState } from '@/components/contact/slot-text';
import { nameOf } from '@/components/ui/ArtistRow';
import { formatTime, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { factsOf, isolated, noteOf, photoOf, verdictOf, type Paper } from './page';

export function runningOrderPaper(date: string, { slots, items }: RunningOrder): Paper {
  function drawSlot(slot: Slot, withNotes: boolean) {
    const { artist, artistId, callId } = slot;
    const candidate = items.find(({ id }) => callId && id === candidateIdOf(callId, artistId));
    return html`<tr>
      <td>
        <h3>${formatTime(slot.start)}</h3>
        <p class="muted">${slot.durationMin} min</p>
      </td>
      <td>${photoOf(artist)}</td>
      <td>
        <h3>${isolated(nameOf(artist))}</h3>
        ${artist && factsOf(artist)}
        <p class="label">${dotted(SLOT_TYPE_NAMES[slot.type], slotState(slot))}</p>
      </td>
      <td>
        <p>${isolated(slot.callTitle)}</p>
        <p class="muted">${isolated(slot.place)}</p>
        <p class="muted">${slot.videoLink}</p>
      </td>
      <td>${withNotes && [noteOf(slot.notes), candidate && verdictOf(candidate)]}</td>
    </tr>`;
  }

  return {
    kind: 'Running order',
    title: dayjs(date).format('dddd D MMMM YYYY'),
    summary: dotted(
      plural(slots.length, 'slot'),
      `Times are UTC${dayjs(date).hour(12).format('Z')}`,
    ),
    body: (withNotes) =>
      html`<table>
        <thead>
          <tr>
            <th style="width: 22mm">Time</th>
            <th style="width: 20mm">Artist</th>
            <th></th>
            <th style="width: 22%">Role and place</th>
            <th style="width: 28%">Notes</th>
          </tr>
        </thead>
        <tbody>
          ${slots.map((slot) => drawSlot(slot, withNotes))}
        </tbody>
      </table>`,
  };
}
