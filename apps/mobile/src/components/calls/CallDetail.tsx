import type { CastingCall } from '@callboard/contract';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Passage } from '@/components/ui/Facts';
import { FindTalentButton } from '@/components/ui/FindTalentButton';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { DetailScreen } from '@/components/ui/ListDetail';
import { Loaded } from '@/components/ui/Loaded';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/useCalls';
import { formatCount } from '@/lib/format';
import { ArtistsView } from './ArtistsView';
import { CloseCallButton, CopyCallButton, DeleteCallButton, PublishButton } from './CallActions';
import { RoleFacts } from './RoleFacts';

const STATUS_NOTES = {
  draft: 'Artists can’t see it yet',
  published: 'Artists can apply',
  closed: 'No more applications or invites',
};

function People({ call: { id, projectId, status, applicationCount } }: { call: CastingCall }) {
  return (
    <Card className="py-1">
      <LinkRow icon={Users} label="Pipeline" href={`/pipeline?callId=${id}`} />
      {status !== 'draft' && (
        <LinkRow
          icon={Inbox}
          label="Applications"
          badge={<Text className="text-muted">{formatCount(applicationCount)}</Text>}
          href={`/applications?callId=${id}`}
        />
      )}
      <LinkRow
        icon={Star}
        label="Shortlist"
        href={`/shortlist?projectId=${projectId}&callId=${id}`}
      />
      <LinkRow icon={Video} label="Tapes and answers" href={`/requests?callId=${id}`} />
      {status !== 'draft' && (
        <>
          <LinkRow icon={Send} label="Invites" href={`/invites?callId=${id}`} />
          <LinkRow icon={CalendarDays} label="Slots" href={`/slots?callId=${id}`} />
        </>
      )}
    </Card>
  );
}

function CallView({ call }: { call: CastingCall }) {
  const { id, status } = call;
  return (
    <DetailScreen
      eyebrow={call.projectTitle}
      title={call.title}
      back={`/projects/${call.projectId}`}
      actions={
        status !== 'closed' && (
          <IconButton
            icon={Pencil}
            label="Edit call"
            variant="raised"
            onPress={() => router.push(`/calls/${id}/edit`)}
          />
        )
      }
      footer={
        status === 'draft' && (
          <>
            <ProfileGate to="publish this call" />
            <ArtistsView projectTitle={call.projectTitle} readRole={() => call} />
            <PublishButton call={call} />
          </>
        )
      }
    >
      <View className="flex-row items-center gap-2.5">
        <StatusBadge status={status} />
        <Text variant="caption" className="flex-1">
          {status === 'published' && !call.listed
            ? 'Only those you invite can see it'
            : STATUS_NOTES[status]}
        </Text>
      </View>
      {status !== 'closed' && (
        <FindTalentButton
          callId={id}
          variant={status === 'published' ? 'primary' : 'secondary'}
          className="md:self-start"
        />
      )}
      <People call={call} />
      <Passage label="The role" text={call.description} />
      <RoleFacts role={call} />
      <CopyCallButton call={call} />
      {status === 'published' ? <CloseCallButton call={call} /> : <DeleteCallButton call={call} />}
    </DetailScreen>
  );
}

export function CallDetail({ id }: { id: string }) {
  return (
    <Loaded query={useCall(id)} title="Casting call" back="/projects">
      {(call) => <CallView call={call} />}
    </Loaded>
  );
}
