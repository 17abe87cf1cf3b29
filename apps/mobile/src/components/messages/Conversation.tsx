import type { Message, Thread } from '@callboard/contract';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { FlatList, View } from 'react-native';
import { nameOf } from '@/components/ui/ArtistRow';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { Avatar } from '@/components/ui/Headshot';
import { DetailScreen } from '@/components/ui/ListDetail';
import { Loaded } from '@/components/ui/Loaded';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useThread } from '@/hooks/useMessages';
import { artistLink } from '@/lib/talent/links';
import { MessageBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';
import { useConversation } from './useConversation';

function ConversationView({ thread }: { thread: Thread }) {
  const { id, artist } = thread;
  const { gutter } = useBreakpoint();
  const { list, unsent, send, retry, discard } = useConversation(thread);
  const { query, items, hasGap } = list;
  const log = useRef<FlatList<Message>>(null);
  function sendInSight(body: string) {
    send(body);
    log.current?.scrollToOffset({ offset: 0, animated: false });
  }
  return (
    <DetailScreen
      title={nameOf(artist)}
      back="/messages"
      scroll={false}
      actions={
        artist && (
          <Touchable label="View profile" onPress={() => router.push(artistLink(artist.id))}>
            <Avatar name={artist.stageName} url={artist.photoUrl} />
          </Touchable>
        )
      }
      footer={
        artist ? (
          <Composer threadId={id} onSend={sendInSight} />
        ) : (
          <Text variant="caption" className="text-center">
            This artist can no longer be contacted.
          </Text>
        )
      }
    >
      {items.length + unsent.length === 0 ? (
        <QueryState query={query} skeleton={null}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title="No messages yet"
              message="Write the first one below."
            />
          )}
        </QueryState>
      ) : (
        // Inverted, so that it opens at the newest message and its header is the foot.
        <FlatList
          ref={log}
          inverted
          aria-label="Messages"
          role="log"
          tabIndex={0}
          data={items}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: 12 }}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          ListHeaderComponent={
            <View>
              {unsent.map((message) => (
                <UnsentBubble
                  key={message.id}
                  message={message}
                  onRetry={() => retry(message)}
                  onDiscard={() => discard(message)}
                />
              ))}
            </View>
          }
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          renderItem={({ item, index }) => (
            <View>
              {hasGap && index === 0 && (
                <Text variant="caption" className="py-2 text-center">
                  Messages before this one may not have loaded.
                </Text>
              )}
              <DayHeading
                date={item.sentAt}
                previous={items[index + 1]?.sentAt}
                className="pt-4 text-center"
              />
              <MessageBubble message={item} />
            </View>
          )}
        />
      )}
    </DetailScreen>
  );
}

export function Conversation({ id }: { id: string }) {
  return (
    <Loaded query={useThread(id)} title="Conversation" back="/messages">
      {(thread) => <ConversationView thread={thread} />}
    </Loaded>
  );
}
