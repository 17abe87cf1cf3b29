import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, TOAST_PLACES, useToast, type Toast, type ToastPlace } from '@/stores/toast';
import { colors, tones } from '@/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

function ToastCard({ toast }: { toast: Toast & { until: number } }) {
  const { message, action, tone = 'neutral' } = toast;
  const Icon = ICONS[tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View className="w-full max-w-[440px] flex-row items-center rounded-2xl border border-white/20 bg-raised pl-4 pr-1">
      <Icon size={18} color={tones[tone].color} />
      <Text role="alert" variant="label" className="flex-1 py-3 pl-3">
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

const foremost = (hosts: { id: string; place: ToastPlace }[]) =>
  TOAST_PLACES.flatMap((place) => hosts.filter((host) => host.place === place)).at(-1)?.id;

/**
 * A toast covers nothing: it takes its room from the foot of what scrolls, so no control moves
 * either. Of all the hosts in sight, the foremost shows it.
 */
export function ToastHost({ place }: { place: ToastPlace }) {
  const id = useId();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast(({ current, hosts }) => (foremost(hosts) === id ? current : null));
  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, { id, place }] }));
    return () =>
      useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host.id !== id) }));
  }, [id, place]);
  if (!toast) return null;
  return (
    <View className="items-center px-3 py-2" style={place === 'app' && { marginBottom: bottom }}>
      <ToastCard toast={toast} />
    </View>
  );
}

/** Screens stay mounted behind one another, so only the one on top hosts toasts. */
export const ScreenToastHost = () => useIsFocused() && <ToastHost place="screen" />;
