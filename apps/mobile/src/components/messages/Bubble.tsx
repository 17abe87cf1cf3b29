import type { Message } from '@callboard/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { cn } from '@/lib/cn';
import { formatTime } from '@/lib/format';
import type { Outgoing } from '@/stores/chat';

interface Props {
  body: string;
  mine: boolean;
  note: string;
  /** Buttons under the bubble. */
  children?: ReactNode;
  pending?: boolean;
  isFound?: boolean;
}

function Bubble({ body, mine, note, pending, isFound, children }: Props) {
  const filled = mine && !pending;
  return (
    <View className={cn('py-1', mine ? 'items-end' : 'items-start')}>
      <View
        className={cn(
          'max-w-[82%] rounded-2xl border border-transparent px-3.5 py-2',
          mine ? 'rounded-br-md' : 'rounded-bl-md bg-raised',
          filled && 'bg-accent',
          pending && 'border-accent/60 bg-accent/15',
          isFound && 'border-2 border-ink',
        )}
      >
        <Text selectable className={cn(filled && 'text-on-accent')}>
          {body}
        </Text>
        <Text
          className={cn('self-end text-[11px] leading-4', filled ? 'text-on-accent' : 'text-muted')}
        >
          {note}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function MessageBubble({
  message: { body, senderRole, sentAt, readAt },
  isFound,
}: {
  message: Message;
  /** The finder led here. */
  isFound: boolean;
}) {
  const mine = senderRole === 'recruiter';
  return (
    <Bubble
      {...{ body, mine, isFound }}
      note={formatTime(sentAt) + (mine && readAt ? ' · Read' : '')}
    />
  );
}

interface UnsentProps {
  message: Outgoing;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentBubble({ message: { body, failed }, onRetry, onDiscard }: UnsentProps) {
  return (
    <Bubble mine pending body={body} note={failed ? 'Not sent' : 'Sending…'}>
      {failed && (
        <View className="-mr-3 flex-row">
          <Button
            label="Discard"
            spoken="Discard this message"
            variant="ghost"
            size="sm"
            onPress={onDiscard}
          />
          <WriteButton
            label="Retry"
            spoken="Retry this message"
            variant="ghost"
            size="sm"
            onPress={onRetry}
          />
        </View>
      )}
    </Bubble>
  );
}
