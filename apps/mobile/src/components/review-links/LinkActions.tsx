import type { ReviewLink } from '@callboard/contract';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { canShareLinks, copyLink, shareLink } from '@/hooks/useReviewLinks';

export function LinkActions({ link: { title, url, previewUrl } }: { link: ReviewLink }) {
  const actions = [
    ...(canShareLinks ? [{ label: 'Send', icon: Share2, run: () => shareLink(title, url) }] : []),
    { label: 'Copy', icon: Copy, run: () => copyLink(url) },
    { label: 'Preview', icon: Eye, run: () => Linking.openURL(previewUrl) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ label, icon, run }) => (
        <Button
          key={label}
          label={label}
          spoken={`${label} the link to ${title}`}
          icon={icon}
          variant="secondary"
          size="sm"
          className="grow"
          onPress={run}
        />
      ))}
    </View>
  );
}
