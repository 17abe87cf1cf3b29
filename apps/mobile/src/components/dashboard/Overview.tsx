import type { Dashboard } from '@callboard/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { pipelineLink, totalOf } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PasteNoticeButton } from '@/components/ui/PasteNoticeButton';
import { Later } from '@/components/ui/Later';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useMinute } from '@/hooks/useMinute';
import { AgendaRow } from './AgendaRow';
import { Casts } from './Casts';
import { CountTiles, UPCOMING_SLOTS } from './CountTiles';
import { DayLink } from './DayLink';
import { Funnel } from './Funnel';
import { ApplicationsChart, ReplyRate } from './Insights';
import { NeedRow } from './NeedRow';
import { OpenCalls } from './OpenCalls';
import { SavedSearches } from './SavedSearches';
import { Rows, Section } from './Section';

const NEEDS_ON_PHONE = 3;

function FirstProject() {
  return (
    <Card className="mt-1 py-0">
      <EmptyState
        icon={Clapperboard}
        title="Start casting"
        message="A project holds your casting calls, applicants and shortlist."
      >
        <Button
          label="Create your first project"
          icon={Plus}
          onPress={() => router.push('/projects/new')}
        />
        <PasteNoticeButton />
        <Button
          label="Browse talent first"
          variant="ghost"
          onPress={() => router.navigate('/talent')}
        />
      </EmptyState>
    </Card>
  );
}

/** The work in one column, and when there is room, the insights beside it. */
export const Overview = memo(function Overview({ data }: { data: Dashboard }) {
  const { wide, split } = useBreakpoint();
  useMinute();
  const { hasProjects, counts, needs, stages, notifications } = data;
  const next = data.agenda.at(0);
  const isNextToday = dayjs().isSame(next?.start, 'day');

  const queue = (
    <Section title="Needs you" more={{ href: '/needs-you', total: needs.total }}>
      <Rows empty="You’re all caught up. Replies, acceptances and deadlines appear here.">
        {needs.items.slice(0, wide ? undefined : NEEDS_ON_PHONE).map((need) => (
          <NeedRow key={need.id} need={need} />
        ))}
      </Rows>
    </Section>
  );
  const latest = (
    <Section title="Latest" more={{ href: '/notifications' }}>
      <Rows empty="You’ll be told here as soon as an artist applies or answers.">
        {notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </Rows>
    </Section>
  );
  if (!hasProjects) {
    return (
      <>
        <CountTiles counts={counts} />
        <FirstProject />
        {needs.total > 0 && queue}
        <SavedSearches />
        {notifications.length > 0 && latest}
      </>
    );
  }

  return (
    <>
      <CountTiles counts={counts} />
      <View className="gap-4 lg:flex-row lg:gap-6">
        <View className="gap-4 lg:flex-1">
          {next && isNextToday && (
            <Card className="border-accent/40 px-3.5 py-0.5">
              <DayLink next={next} />
            </Card>
          )}
          {queue}
          <Later>
            {!split && <Casts casts={data.casts} />}
            <Section title="Open calls" more={{ href: '/open-calls', total: counts.openCalls }}>
              <OpenCalls calls={data.calls} />
            </Section>
          </Later>
        </View>
        <View className="gap-4 lg:w-[34%] lg:min-w-[340px]">
          <Later>
            {split && <Casts casts={data.casts} />}
            <Section title="Pipeline" more={{ href: pipelineLink(), total: totalOf(stages) }}>
              <Card>
                <Funnel counts={stages} of="all roles" />
              </Card>
            </Section>
            <Section
              title="Next 7 days"
              more={{ href: UPCOMING_SLOTS, total: counts.upcomingSlots }}
            >
              <Rows empty="Nothing booked. Select artists in the pipeline to plan an audition day.">
                {next && [
                  <DayLink key="day" next={next} />,
                  ...data.agenda.map((slot) => <AgendaRow key={slot.id} slot={slot} />),
                ]}
              </Rows>
            </Section>
            <Section title="Insights">
              <View className="gap-3">
                <ApplicationsChart days={data.applicationDays} />
                <ReplyRate invites={data.invites} />
              </View>
            </Section>
            <SavedSearches />
            {latest}
          </Later>
        </View>
      </View>
    </>
  );
});
