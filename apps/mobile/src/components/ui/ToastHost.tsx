import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast, type Toast } from '@/stores/toast';
import { colors, tones } from '@/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

// A toast sits under the bar, so that it never covers Back.
const BAR_HEIGHT = 60;
const ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

function ToastCard({ toast }: { toast: Toast }) {
  const { message, action, tone = 'neutral' } = toast;
  const Icon = ICONS[tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? 10_000 : 4_000);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View className="w-full max-w-[440px] flex-row items-center rounded-2xl border border-white/20 bg-raised pl-4 pr-1">
      <Icon size={18} color={tones[tone].color} />
      <Text role="alert" variant="label" className="flex-1 py-4 pl-3">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          size="sm"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
      <IconButton icon={X} label="Dismiss" color={colors.muted} onPress={dismissToast} />
    </View>
  );
}

/** Every dialog has a host, since it covers the app's; the toast shows in the topmost. */
export function ToastHost() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const toast = useToast(({ current, hosts }) => (hosts.at(-1) === id ? current : null));
  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  if (!toast) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ top: top + BAR_HEIGHT }}
    >
      <ToastCard toast={toast} />
    </View>
  );
}
