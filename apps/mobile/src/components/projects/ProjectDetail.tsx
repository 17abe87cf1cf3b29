import type { Project } from '@callboard/contract';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { CallCard } from '@/components/calls/CallCard';
import { castLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { DetailScreen } from '@/components/ui/ListDetail';
import { Loaded } from '@/components/ui/Loaded';
import { PagedList } from '@/components/ui/PagedList';
import { PasteNoticeButton } from '@/components/ui/PasteNoticeButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useCalls } from '@/hooks/useCalls';
import { useProject } from '@/hooks/useProjects';
import { plural } from '@/lib/format';
import { ProjectMenu } from './ProjectMenu';

function Overview({ project }: { project: Project }) {
  const { id, status, description, shortlistCount } = project;
  return (
    <View className="gap-4 pb-3">
      <StatusBadge status={status} />
      {description ? <Text className="text-muted">{description}</Text> : null}
      <Card className="py-1">
        <LinkRow
          icon={Trophy}
          label="Cast board"
          detail="Who is booked, offered and held"
          href={castLink(id)}
        />
        <LinkRow
          icon={Star}
          label="Shortlist"
          detail={plural(shortlistCount, 'artist')}
          href={`/shortlist?projectId=${id}`}
        />
        <LinkRow
          icon={Inbox}
          label="Applications"
          detail="To all of its calls"
          href={`/applications?projectId=${id}`}
        />
      </Card>
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          Casting calls
        </Text>
        {status !== 'archived' && (
          <Button
            label="New call"
            icon={Plus}
            size="sm"
            variant={project.callCount > 0 ? 'secondary' : 'primary'}
            onPress={() => router.push(`/calls/new?projectId=${id}`)}
          />
        )}
      </View>
    </View>
  );
}

export function ProjectDetail({ id }: { id: string }) {
  const calls = useCalls({ projectId: id });
  return (
    <Loaded query={useProject(id)} title="Project" back="/projects">
      {(project) => (
        <DetailScreen
          eyebrow="Project"
          title={project.title}
          back="/projects"
          scroll={false}
          actions={<ProjectMenu project={project} />}
        >
          <PagedList
            list={calls}
            ListHeaderComponent={<Overview project={project} />}
            renderItem={({ item }) => (
              <CallCard call={item} onPress={() => router.push(`/calls/${item.id}`)} />
            )}
            empty={
              <EmptyState
                icon={Megaphone}
                title="No casting calls yet"
                message="Add a call for each role. Artists can apply once it is published."
              >
                {project.status !== 'archived' && <PasteNoticeButton projectId={id} />}
              </EmptyState>
            }
          />
        </DetailScreen>
      )}
    </Loaded>
  );
}
