import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { hideBanner, useBanner } from '@/stores/banner';
import { useToast } from '@/stores/toast';
import { colors } from '@/theme';

const SHOWN_MS = 6_000;

/** A push in the browser. It is no toast, so that it never takes the place of Undo or Retry. */
export function PushBanner() {
  const { alert } = useBanner();
  const underToast = useToast(({ current }) => current !== null);
  useEffect(() => {
    const timer = alert && setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [alert]);
  if (!alert) return null;
  return (
    <View
      role="status"
      aria-label="Push notification"
      className={cn(
        'absolute inset-x-3 flex-row items-center rounded-2xl border border-white/20 bg-raised pr-1 md:left-auto md:right-6 md:top-20 md:w-[400px]',
        underToast ? 'top-[68px]' : 'top-1.5',
      )}
    >
      <Touchable
        label={`Open: ${alert.text}`}
        className="flex-1 flex-row items-center gap-3 p-3"
        onPress={() => {
          hideBanner();
          alert.open();
        }}
      >
        <View className="h-9 w-9 items-center justify-center rounded-xl bg-accent">
          <Bell size={18} color={colors['on-accent']} />
        </View>
        <Text variant="label" numberOfLines={2} className="flex-1">
          {alert.text}
        </Text>
      </Touchable>
      <IconButton icon={X} label="Hide notification" color={colors.muted} onPress={hideBanner} />
    </View>
  );
}
