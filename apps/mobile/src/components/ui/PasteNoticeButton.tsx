import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { Button } from './Button';

/** Without a project, the notice's roles make a new one. */
export function PasteNoticeButton({
  projectId,
  className,
}: {
  projectId?: string;
  className?: string;
}) {
  return (
    <Button
      label="Paste a casting notice"
      icon={ClipboardPaste}
      variant="secondary"
      className={className}
      onPress={() =>
        router.push({ pathname: '/breakdown', params: projectId ? { projectId } : {} })
      }
    />
  );
}
