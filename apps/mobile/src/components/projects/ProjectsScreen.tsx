import { PROJECT_STATUSES, projectQuery, type Project } from '@callboard/contract';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips, statusFilters } from '@/components/ui/FilterChips';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { PasteNoticeButton } from '@/components/ui/PasteNoticeButton';
import { Screen } from '@/components/ui/Screen';
import { TitleCard } from '@/components/ui/TitleCard';
import { useProjects } from '@/hooks/useProjects';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { formatCount, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { ProjectDetail } from './ProjectDetail';

const createProject = () => router.push('/projects/new');

const tally = ({ callCount, openCallCount, shortlistCount }: Project) =>
  dotted(
    callCount > 0 ? plural(callCount, 'call') : 'No calls yet',
    openCallCount > 0 && `${formatCount(openCallCount)} open`,
    shortlistCount > 0 && `${formatCount(shortlistCount)} shortlisted`,
  );

export function ProjectsScreen() {
  const { status } = useRouteFilters(projectQuery);
  const list = useProjects({ status });
  const { selectedId, open } = usePane(({ id }) => `/projects/${id}`, list.items.at(0));
  return (
    <ListDetail detail={selectedId && <ProjectDetail key={selectedId} id={selectedId} />}>
      <Screen
        title="Projects"
        scroll={false}
        actions={<Button label="New project" icon={Plus} size="sm" onPress={createProject} />}
      >
        <FilterChips
          label="Status"
          param="status"
          value={status}
          filters={statusFilters(PROJECT_STATUSES)}
        />
        <PagedList
          list={list}
          ListHeaderComponent={<PasteNoticeButton className="mb-3" />}
          renderItem={({ item }) => (
            <TitleCard
              title={item.title}
              status={item.status}
              detail={item.description}
              caption={tally(item)}
              selected={item.id === selectedId}
              onPress={() => open(item)}
            />
          )}
          empty={
            <EmptyState
              icon={Clapperboard}
              title={status ? `No ${status} projects` : 'No projects yet'}
              message="A project holds the casting calls and the shortlist for one production."
            >
              {!status && <Button label="Create your first project" onPress={createProject} />}
            </EmptyState>
          }
        />
      </Screen>
    </ListDetail>
  );
}
