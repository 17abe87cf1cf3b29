import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { confirmDiscard } from '@/stores/confirm-discard';
import { colors } from '@/theme';
import { BottomPanel } from './BottomPanel';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  open?: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** When wide, a side panel instead of a centred dialog. */
  side?: boolean;
  /** When wide, a menu under the top bar's right corner. */
  corner?: boolean;
  /** Keeps its full height, for content that changes while typing. */
  tall?: boolean;
  /** Asks before closing. */
  dirty?: boolean;
  children: ReactNode;
}

/** On a phone the children render in a portal, out of reach of the screen's React contexts. */
export function Sheet({
  open = true,
  title,
  onClose,
  footer,
  side,
  corner,
  tall,
  dirty,
  children,
}: Props) {
  const { wide } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;

  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  const panel = {
    title,
    tall,
    dismissible: !dirty,
    onClose: close,
    header: (
      <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 web:pt-3 md:pt-3">
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label="Close" color={colors.muted} onPress={close} />
      </View>
    ),
    footer: (
      <View style={{ paddingBottom: wide ? 0 : bottom }}>
        {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
      </View>
    ),
    children: <View className="gap-4 px-5 pb-5 pt-1">{children}</View>,
  };
  return wide ? (
    <Dialog placement={side ? 'side' : corner ? 'corner' : 'center'} {...panel} />
  ) : (
    <BottomPanel {...panel} />
  );
}
