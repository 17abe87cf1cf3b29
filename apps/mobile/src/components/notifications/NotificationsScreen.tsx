import Bell from 'lucide-react-native/icons/bell';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { WriteButton } from '@/components/ui/WriteButton';
import { markAllNotificationsRead, useNotifications } from '@/hooks/useNotifications';
import { useWrite } from '@/hooks/useWrite';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const list = useNotifications();
  const readAll = useWrite(markAllNotificationsRead);
  return (
    <Screen
      width="form"
      title="Notifications"
      back="/dashboard"
      scroll={false}
      actions={
        Boolean(list.first?.unread) && (
          <WriteButton
            label="Mark all read"
            variant="ghost"
            size="sm"
            className="-mr-3"
            loading={readAll.pending}
            onPress={() => readAll.run()}
          />
        )
      }
    >
      <PagedList
        list={list}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <>
            <DayHeading
              date={item.createdAt}
              previous={list.items[index - 1]?.createdAt}
              className={index > 0 ? 'pt-5' : undefined}
            />
            <NotificationRow notification={item} />
          </>
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="Applications, answers to invites and slots, and new messages show up here."
          />
        }
      />
    </Screen>
  );
}
