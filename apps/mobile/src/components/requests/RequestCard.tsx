import type { ArtistRequest } from '@callboard/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { Linking, View } from 'react-native';
import { Reel } from '@/components/artist/Reel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DangerButton } from '@/components/ui/DangerButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { cancelRequest } from '@/hooks/useRequests';
import { Answers } from './Answers';
import { lookOf, timingOf, titleOf } from './request-text';

/** What one artist was asked, and what they sent. */
export function RequestCard({ request }: { request: ArtistRequest }) {
  const { id, status, artist, takes, instructions, sidesUrl } = request;
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">{titleOf(request)}</Text>
          <StatusBadge status={status} {...lookOf(request)} />
        </View>
        <Text variant="caption">{timingOf(request)}</Text>
      </View>
      {takes.map((take, at) => (
        <Reel
          key={take.url}
          reel={{ ...take, thumbUrl: take.thumbUrl ?? artist?.photoUrl ?? null }}
          name={`take ${at + 1}`}
        />
      ))}
      <Answers request={request} />
      {instructions ? (
        <Text variant="caption" selectable>
          Your instructions: {instructions}
        </Text>
      ) : null}
      {sidesUrl && (
        <Button
          label="Open the sides"
          icon={FileText}
          variant="secondary"
          size="sm"
          className="self-start"
          onPress={() => Linking.openURL(sidesUrl)}
        />
      )}
      {status === 'sent' && (
        <DangerButton
          label="Cancel request"
          question={{
            title: 'Cancel this request?',
            message: 'The artist can no longer answer it.',
            cancel: 'Keep request',
          }}
          write={cancelRequest}
          input={id}
          confirmation="Request cancelled"
        />
      )}
    </Card>
  );
}
