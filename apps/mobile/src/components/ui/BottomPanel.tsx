import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { useCoveredPanel } from '@/stores/panels';
import { colors } from '@/theme';
import type { PanelProps } from './Dialog';
import { ToastHost } from './ToastHost';
import { useFocusInView } from './useFocusInView';

const HANDLE_HEIGHT = 24;

/** The phone's draggable sheet: as tall as its content, with the footer pinned. */
export function BottomPanel({
  title,
  header,
  footer,
  tall,
  dismissible = true,
  onClose,
  children,
}: PanelProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const covered = useCoveredPanel();
  const { scroller, content, onLayout } = useFocusInView<BottomSheetScrollViewMethods>();
  const { top } = useSafeAreaInsets();
  const fullHeight = useWindowDimensions().height - top - 8;
  const [heights, setHeights] = useState({ header: 56, body: 240, footer: 0 });
  const measure = (part: keyof typeof heights, height: number) =>
    setHeights((known) => ({ ...known, [part]: height }));
  const contentHeight = HANDLE_HEIGHT + heights.header + heights.body + heights.footer;

  // Null once unmounted: the sheet reports its dismissal after its closing animation.
  const close = useRef<(() => void) | null>(null);
  useEffect(() => {
    close.current = onClose;
    return () => {
      close.current = null;
    };
  }, [onClose]);

  useEffect(() => sheet.current?.present(), []);
  useBackButton(onClose);

  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        opacity={0.7}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={() => close.current?.()}
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={false}
      snapPoints={[tall ? fullHeight : Math.min(contentHeight, fullHeight)]}
      topInset={top}
      enablePanDownToClose={dismissible}
      // Sliders inside the sheet need their drags.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundStyle={{ backgroundColor: colors.sheet, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.muted }}
      onDismiss={() => close.current?.()}
    >
      <View
        aria-modal
        aria-hidden={covered}
        aria-label={title}
        className="flex-1"
        onAccessibilityEscape={onClose}
      >
        <View onLayout={(event) => measure('header', event.nativeEvent.layout.height)}>
          {header}
        </View>
        <BottomSheetScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          onLayout={onLayout}
        >
          <View
            ref={content}
            onLayout={(event) => measure('body', event.nativeEvent.layout.height)}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View onLayout={(event) => measure('footer', event.nativeEvent.layout.height)}>
          <ToastHost place="panel" />
          {footer}
        </View>
      </View>
    </BottomSheetModal>
  );
}
