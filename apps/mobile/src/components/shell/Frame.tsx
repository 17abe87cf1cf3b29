import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { useOnline } from '@/hooks/useOnline';
import { useAnyPanelOpen } from '@/stores/panels';
import { colors } from '@/theme';
import { SheetProvider } from './SheetProvider';

function OfflineBanner() {
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-waiting px-4 py-1.5"
    >
      <WifiOff size={14} color={colors['on-accent']} />
      <Text variant="label" className="text-on-accent">
        Offline
      </Text>
      <Text variant="caption" className="shrink text-on-accent">
        Showing what’s saved on this device
      </Text>
    </View>
  );
}

/** Keeps every screen clear of the status bar, the notch and the keyboard, and hosts overlays. */
export function Frame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const behindSheet = useAnyPanelOpen();
  return (
    <View className="flex-1 bg-bar">
      <SheetProvider>
        <KeyboardAvoidingView
          aria-hidden={behindSheet || undefined}
          collapsable={false}
          behavior="padding"
          style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          <OfflineBanner />
          {children}
          <ToastHost place="app" />
        </KeyboardAvoidingView>
      </SheetProvider>
      <ConfirmDialog />
    </View>
  );
}
