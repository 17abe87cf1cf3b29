import type { Thread } from '@callboard/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ContactSomeone } from '@/components/contact/ContactSomeone';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { CountBadge } from '@/components/ui/CountBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useThreads } from '@/hooks/useMessages';
import { formatAgo } from '@/lib/format';
import { useChat } from '@/stores/chat';
import { Conversation } from './Conversation';

const PREVIEW_LENGTH = 120;

function previewOf({ lastMessage }: Thread) {
  if (!lastMessage) return 'No messages yet';
  const text = [...lastMessage.body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
  return lastMessage.senderRole === 'recruiter' ? `You: ${text}` : text;
}

export function MessagesScreen() {
  const list = useThreads({});
  const outbox = useChat((chat) => chat.outbox);
  const hasFailed = ({ id }: Thread) => outbox.some((each) => each.threadId === id && each.failed);
  // Opening a thread reads it, so none opens by itself.
  const { selectedId, open } = usePane(({ id }) => `/messages/${id}`);
  return (
    <ListDetail
      detail={selectedId && <Conversation key={selectedId} id={selectedId} />}
      prompt={
        list.items.length > 0 && { title: 'Choose a conversation', message: 'It opens here.' }
      }
    >
      <Screen
        title="Messages"
        scroll={false}
        actions={<ContactSomeone label="New message" action="message" />}
      >
        <PagedList
          list={list}
          renderItem={({ item }) => (
            <ArtistRow
              artist={item.artist}
              detail={previewOf(item)}
              caption={hasFailed(item) ? 'A message was not sent' : formatAgo(item.lastMessageAt)}
              trailing={<CountBadge count={item.unreadForRecruiter} />}
              spoken={item.unreadForRecruiter > 0 ? `${item.unreadForRecruiter} unread` : ''}
              selected={item.id === selectedId}
              onPress={() => open(item)}
            />
          )}
          empty={
            <EmptyState
              icon={MessageCircle}
              title="No conversations yet"
              message="Message an artist from their profile, or start with New message."
            />
          }
        />
      </Screen>
    </ListDetail>
  );
}
