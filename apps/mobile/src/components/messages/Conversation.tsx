import type { Thread } from '@callboard/contract';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { Avatar } from '@/components/ui/Headshot';
import { DetailScreen, useOpenInstead } from '@/components/ui/ListDetail';
import { Loaded } from '@/components/ui/Loaded';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useMessages, useNextUnread, useThread } from '@/hooks/useMessages';
import { artistLink } from '@/lib/talent/links';
import { MessageBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';
import { InviteLine, SlotLine, ThreadRoles } from './ThreadRecords';
import { useConversation } from './useConversation';
import { useThreadEntries, type Entry } from './useThreadEntries';

function NextUnread({ after }: { after: string }) {
  const next = useNextUnread(after);
  const open = useOpenInstead((id) => `/messages/${id}`);
  if (!next) return null;
  return (
    <Button
      once
      label="Next unread"
      spoken={`Next unread: ${nameOf(next.artist)}`}
      variant="secondary"
      size="sm"
      onPress={() => open(next.id)}
    />
  );
}

function ConversationView({ thread }: { thread: Thread }) {
  const { id, artist, artistId, lastMessage } = thread;
  const { gutter } = useBreakpoint();
  // A found message is the last one shown, until the newer ones are asked for.
  const { at: foundId } = useLocalSearchParams<{ at?: string }>();
  const [showsLatest, setShowsLatest] = useState(!foundId || foundId === lastMessage?.id);
  const hasNewer = !showsLatest;
  const { list, unsent, send, retry, discard } = useConversation(thread, showsLatest);
  const upToFound = useMessages({ threadId: id, fromMessageId: foundId }, hasNewer);
  const { query, items: messages } = hasNewer ? upToFound : list;
  const items = useThreadEntries(artistId, messages, {
    hasOlder: query.hasNextPage || !query.data,
    hasNewer,
  });
  const log = useRef<FlatList<Entry>>(null);
  function sendInSight(body: string) {
    setShowsLatest(true);
    send(body);
    log.current?.scrollToOffset({ offset: 0, animated: false });
  }
  return (
    <DetailScreen
      title={nameOf(artist)}
      back="/messages"
      scroll={false}
      actions={
        <>
          <NextUnread after={id} />
          {artist && (
            <Touchable label="View profile" onPress={() => router.push(artistLink(artist.id))}>
              <Avatar name={artist.stageName} url={artist.photoUrl} />
            </Touchable>
          )}
        </>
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
      <ThreadRoles artistId={artistId} />
      {(query.data ? items : messages).length + unsent.length === 0 ? (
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
              {hasNewer && (
                <Button
                  label="Show newer messages"
                  variant="ghost"
                  size="sm"
                  onPress={() => setShowsLatest(true)}
                />
              )}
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
              {list.hasGap && item.id === list.items[0].id && (
                <Text variant="caption" className="py-2 text-center">
                  Messages before this one may not have loaded.
                </Text>
              )}
              <DayHeading
                date={item.at}
                previous={items[index + 1]?.at}
                className="pt-4 text-center"
              />
              {'message' in item && (
                <MessageBubble message={item.message} isFound={item.id === foundId} />
              )}
              {'invite' in item && <InviteLine invite={item.invite} />}
              {'slot' in item && <SlotLine slot={item.slot} />}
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
