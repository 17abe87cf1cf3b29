import { RATINGS, type Attendance, type PipelineRow, type Slot } from '@callboard/contract';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { formatSpan, slotState } from '@/components/contact/slot-text';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { candidateLink } from '@/components/stage/stages';
import { ArtistLine, nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Headshot } from '@/components/ui/Headshot';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useDecide } from '@/hooks/useDecide';
import { useMinute } from '@/hooks/useMinute';
import { markAttendance } from '@/hooks/useRunningOrder';
import { useWrite } from '@/hooks/useWrite';
import { dotted, formatBuild } from '@/lib/talent/labels';
import { canMark } from './turns';

const MARKS = [
  { value: 'came', label: 'Came', icon: UserCheck },
  { value: 'no_show', label: 'No-show', icon: UserX },
] as const;

interface Props {
  slot: Slot;
  /** Absent while they are out of the pipeline, or once the call is deleted. */
  candidate: PipelineRow | undefined;
  onNote: (candidate: PipelineRow) => void;
}

function Marks({ slot, candidate, onNote }: Props) {
  const { run } = useWrite(markAttendance);
  const { decide } = useDecide();
  const now = useMinute();
  const name = nameOf(slot.artist);
  const mark = (value: Attendance) =>
    run({ slot, attendance: slot.attendance === value ? null : value });
  return (
    <View>
      {slot.notes ? (
        <Text variant="caption" className="pb-1">
          {slot.notes}
        </Text>
      ) : null}
      <ChipRow>
        {MARKS.filter(({ value }) => canMark(slot, value, now)).map(({ value, label, icon }) => (
          <Chip
            key={value}
            {...{ label, icon }}
            spoken={`${label}: ${name}`}
            selected={slot.attendance === value}
            onPress={() => mark(value)}
          />
        ))}
      </ChipRow>
      {candidate && (
        <ChipRow>
          {RATINGS.map((rating) => (
            <Chip
              key={rating}
              label={RATING_LOOKS[rating].label}
              icon={RATING_LOOKS[rating].icon}
              spoken={`${RATING_LOOKS[rating].label}: ${name}`}
              selected={candidate.rating === rating}
              onPress={() =>
                decide([candidate], { rating: candidate.rating === rating ? null : rating })
              }
            />
          ))}
        </ChipRow>
      )}
      {candidate?.note ? (
        <Text selectable className="py-1 text-[14px]">
          {candidate.note}
        </Text>
      ) : null}
      <View className="-mx-3 -mb-2 flex-row flex-wrap">
        {candidate && (
          <>
            <Button
              label={candidate.note ? 'Edit note' : 'Add note'}
              spoken={`Private note: ${name}`}
              icon={NotebookPen}
              variant="ghost"
              size="sm"
              onPress={() => onNote(candidate)}
            />
            <Button
              label="Candidate"
              spoken={`Candidate: ${name}`}
              variant="ghost"
              size="sm"
              onPress={() => router.push(candidateLink(candidate.id))}
            />
          </>
        )}
        <Button
          label="Slot"
          spoken={`Slot: ${name}`}
          variant="ghost"
          size="sm"
          onPress={() => router.push(`/slots/${slot.id}`)}
        />
      </View>
    </View>
  );
}

/** Whoever is in the room, with everything to hand. */
export function OnNowCard(props: Props) {
  const { artist, callTitle } = props.slot;
  return (
    <Card className="gap-2 border-accent/60 p-3">
      <View className="flex-row gap-3">
        <Headshot
          name={artist?.stageName ?? ''}
          url={artist?.photoUrl}
          className="h-[132px] w-[104px]"
        />
        <View className="flex-1 justify-center gap-1">
          <Text variant="heading" role="none" numberOfLines={2}>
            {nameOf(artist)}
          </Text>
          <Text variant="label">{formatSpan(props.slot)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {callTitle}
          </Text>
          {artist && <Text variant="caption">{formatBuild(artist)}</Text>}
          <StatusBadge status={slotState(props.slot)} />
        </View>
      </View>
      <Marks {...props} />
    </Card>
  );
}

/** Anyone else. A tap opens the same marks. */
export function TurnCard(props: Props) {
  const { slot, candidate } = props;
  const [isOpen, setOpen] = useState(false);
  const state = slotState(slot);
  return (
    <Card className="p-0">
      <ArtistLine
        artist={slot.artist}
        detail={dotted(formatSpan(slot), candidate?.rating && RATING_LOOKS[candidate.rating].label)}
        caption={(!isOpen && candidate?.note) || slot.callTitle}
        trailing={<StatusBadge status={state} />}
        spoken={`${state}, ${isOpen ? 'hide' : 'show'} marks`}
        className="p-3"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View className="px-3 pb-3">
          <Marks {...props} />
        </View>
      )}
    </Card>
  );
}
