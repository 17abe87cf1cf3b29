import type { ReviewLink } from '@callboard/contract';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { pipelineLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useMinute } from '@/hooks/useMinute';
import { revokeReviewLink, useReviewLinks } from '@/hooks/useReviewLinks';
import { formatAgo, formatDate, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { LinkActions } from './LinkActions';

function RevokeButton({ link: { id, title } }: { link: ReviewLink }) {
  const { ask, pending } = useConfirmedWrite({
    label: 'Revoke link',
    question: {
      title: 'Revoke this link?',
      message: 'It stops working at once, with its photos and videos. Its votes stay.',
    },
    write: revokeReviewLink,
    input: id,
    confirmation: 'Link revoked',
  });
  return (
    <WriteButton
      label="Revoke"
      spoken={`Revoke the link to ${title}`}
      variant="danger"
      size="sm"
      className="grow"
      loading={pending}
      onPress={ask}
    />
  );
}

function LinkCard({ link }: { link: ReviewLink }) {
  useMinute();
  const { title, status, openedAt, candidateCount, reviewers, callId } = link;
  const isActive = status === 'active';
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <StatusBadge status={status} />
        </View>
        <Text variant="caption">
          {dotted(
            plural(candidateCount, 'candidate'),
            openedAt ? `Opened ${formatAgo(openedAt)}` : 'Not opened',
            isActive && `Until ${formatDate(link.expiresAt)}`,
          )}
        </Text>
        {reviewers.map(({ name, votes }) => (
          <Text key={name} variant="caption" className="text-ink">
            {name} voted on {votes} of {candidateCount}
          </Text>
        ))}
      </View>
      {isActive && <LinkActions link={link} />}
      {(isActive || reviewers.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {reviewers.length > 0 && (
            <Button
              label="See votes"
              spoken={`See votes on ${title}`}
              variant="secondary"
              size="sm"
              className="grow"
              onPress={() =>
                router.push(pipelineLink({ sort: 'votes', ...(callId && { callId }) }))
              }
            />
          )}
          {isActive && <RevokeButton link={link} />}
        </View>
      )}
    </Card>
  );
}

export function ReviewLinksScreen() {
  return (
    <Screen title="Review links" back="/pipeline" width="form" scroll={false}>
      <PagedList
        list={useReviewLinks()}
        renderItem={({ item }) => <LinkCard key={item.id} link={item} />}
        empty={
          <EmptyState
            icon={Link}
            title="No links yet"
            message="Select candidates in the pipeline, then tap More and Share for votes."
          >
            <Button label="Open the pipeline" onPress={() => router.dismissTo('/pipeline')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
