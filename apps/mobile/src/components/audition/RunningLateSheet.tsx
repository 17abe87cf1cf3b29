import { delayed, isHeld, MAX_BULK_ARTISTS, type Slot } from '@callboard/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { View } from 'react-native';
import { reportOutcome } from '@/components/contact/outcome';
import { nameOf } from '@/components/ui/ArtistRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Avatar } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { delaySlots } from '@/hooks/useRunningOrder';
import { useWrite } from '@/hooks/useWrite';
import { formatTime, plural } from '@/lib/format';
import { colors } from '@/theme';

const DELAYS = [5, 10, 15, 20, 30, 60].map((value) => ({ value, label: `${value}` }));

export const canBeDelayed = (slot: Slot) =>
  isHeld(slot) && !slot.attendance && slot.artist !== null && slot.callId !== null;

interface Props {
  slots: Slot[];
  now: number;
  onClose: () => void;
}

/** Moves everyone still to come. Someone whose time has begun but who is still waiting can be added. */
export function RunningLateSheet({ slots, now, onClose }: Props) {
  const [minutes, setMinutes] = useState(15);
  const [openedAt] = useState(now);
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const offered = slots.filter(
    (slot) => canBeDelayed(slot) && Date.parse(delayed(slot.start, minutes)) > now,
  );
  const moving = offered
    .filter(({ id, start }) => choices[id] ?? Date.parse(start) > openedAt)
    .slice(0, MAX_BULK_ARTISTS);
  const write = useWrite(delaySlots, {
    onSuccess(outcome) {
      reportOutcome(
        outcome,
        slots.flatMap(({ artist }) => artist ?? []),
        'moved and told',
      );
      onClose();
    },
  });
  return (
    <Sheet
      tall
      title="Running late"
      onClose={onClose}
      footer={
        <>
          <Text variant="caption" className="text-center">
            Each gets a message with their new time, and is asked to confirm it.
          </Text>
          <WriteButton
            label={`Move ${plural(moving.length, 'slot')}`}
            disabled={moving.length === 0}
            loading={write.pending}
            onPress={() =>
              write.run({ minutes, slots: moving.map(({ id, start }) => ({ slotId: id, start })) })
            }
          />
        </>
      }
    >
      <ChoiceField label="Minutes late" options={DELAYS} value={minutes} onChange={setMinutes} />
      <View role="group" aria-label="New times">
        {offered.map((slot) => {
          const { id, artist, start } = slot;
          const moves = moving.includes(slot);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={moves}
              label={nameOf(artist)}
              detail={
                moves
                  ? `${formatTime(delayed(start, minutes))}, was ${formatTime(start)}`
                  : `Stays at ${formatTime(start)}`
              }
              leading={<Avatar name={nameOf(artist)} url={artist?.photoUrl} size={36} />}
              trailing={
                moves ? (
                  <SquareCheck size={22} color={colors.accent} />
                ) : (
                  <Square size={22} color={colors.muted} />
                )
              }
              onPress={() => setChoices({ ...choices, [id]: !moves })}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
