import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/lib/cn';
import { GestureRoot } from './GestureRoot';
import { ToastHost } from './ToastHost';
import { useFocusInView } from './useFocusInView';

const PLACEMENTS = {
  bottom: { stage: 'justify-end pt-10', panel: 'rounded-t-3xl border-t', tall: 'h-full' },
  center: {
    stage: 'items-center justify-center p-6',
    panel: 'max-w-[520px] rounded-3xl border',
    tall: 'h-[640px]',
  },
  corner: {
    stage: 'items-end bg-black/30 px-4 pt-16 lg:px-9',
    panel: 'max-w-[320px] rounded-2xl border',
    tall: '',
  },
  side: { stage: 'items-end', panel: 'h-full max-w-[440px] border-l', tall: '' },
};

/** An iPhone shows a Modal upright unless told otherwise. */
export const ANY_WAY_UP: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

export interface PanelProps {
  title: string;
  header: ReactNode;
  footer: ReactNode;
  tall?: boolean;
  /** Whether a drag may close it without asking. */
  dismissible?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel. `Modal` holds the focus, and closes on Escape and on Android's back button. */
export function Dialog({
  placement = 'bottom',
  title,
  header,
  footer,
  tall,
  onClose,
  children,
}: PanelProps & { placement?: keyof typeof PLACEMENTS }) {
  const look = PLACEMENTS[placement];
  const { top, bottom } = useSafeAreaInsets();
  const { scroller, content, onLayout } = useFocusInView();
  const clear =
    placement === 'side' ? { paddingTop: top, paddingBottom: bottom } : { marginTop: top };
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={cn('flex-1 bg-black/70', look.stage)}>
            <View
              style={clear}
              className={cn(
                'z-10 max-h-full w-full border-line bg-sheet',
                look.panel,
                tall && look.tall,
              )}
            >
              {header}
              <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={onLayout}>
                <View ref={content} collapsable={false}>
                  {children}
                </View>
              </ScrollView>
              <ToastHost place="panel" />
              {footer}
            </View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0 web:cursor-default"
              onPress={onClose}
            />
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
