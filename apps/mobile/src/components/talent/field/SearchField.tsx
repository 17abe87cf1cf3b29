import { MAX_BRIEF_LENGTH } from '@callboard/contract';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useBackButton } from '@/hooks/useBackButton';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { SearchChange } from '@/lib/talent/search';
import { useParts } from '../useParts';
import type { SearchControl } from '../useSearchRoute';
import { BriefInput } from './BriefInput';

interface Props extends SearchControl {
  /** The text that the search was read from. */
  briefText: string | undefined;
  onBrief: (text: string) => void;
  onCleared: () => void;
  /** Buttons beside the field. */
  actions: ReactNode;
  /** The results, which the suggestions cover while the field is in use. */
  children: ReactNode;
}

export function SearchField({
  search,
  onChange,
  briefText,
  onBrief,
  onCleared,
  actions,
  children,
}: Props) {
  const { FieldPanel } = useParts();
  const { wide, split } = useBreakpoint();
  const input = useRef<Pick<TextInput, 'focus' | 'blur'>>(null);
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState(false);
  const text = typed.trim();

  // A link's brief fills the field, but never over newer typing.
  const [given, setGiven] = useState<string>();
  if (briefText && briefText !== given) {
    setGiven(briefText);
    if (!open && (text === '' || text === given)) setTyped(briefText);
  }

  // Not on blur, which comes before the tap on a suggestion. Unsent text stays in the field.
  function close() {
    input.current?.blur();
    setOpen(false);
  }
  function clear() {
    setTyped('');
    onCleared();
  }
  const panel = {
    search,
    onLeave: close,
    onChange: (change: SearchChange) => (close(), clear(), onChange(change)),
    onBrief(brief: string) {
      if (brief.length > MAX_BRIEF_LENGTH) return;
      close();
      setTyped(brief);
      onBrief(brief);
    },
  };

  useBackButton(close, open);

  const gutters = split ? 'px-5' : 'px-5 md:px-10';
  return (
    <View className="flex-1">
      <View className={`flex-row items-start gap-2 pb-1 pt-3 md:pt-4 ${gutters}`}>
        <BriefInput
          ref={input}
          editing={open}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setOpen(true)}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
          onSubmitEditing={() => (text ? panel.onBrief(text) : close())}
          onClear={() => {
            clear();
            input.current?.focus();
          }}
        />
        {open && !wide ? (
          <Button label="Cancel" variant="ghost" className="-mr-3" onPress={close} />
        ) : (
          actions
        )}
      </View>
      <View className="flex-1">
        {open && (
          <View className={`absolute inset-0 z-10 ${wide ? `pb-5 ${gutters}` : 'bg-page'}`}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0 bg-black/70 web:cursor-default"
              onPress={close}
            />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
              className="md:mt-1 md:grow-0 md:rounded-2xl md:border md:border-line md:bg-sheet"
            >
              <View className="gap-4 px-5 py-3">
                <FieldPanel text={text} {...panel} />
              </View>
            </ScrollView>
          </View>
        )}
        <View
          className="flex-1"
          importantForAccessibility={open ? 'no-hide-descendants' : 'auto'}
          accessibilityElementsHidden={open}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
