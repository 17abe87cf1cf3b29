import { MAX_SEARCH_TEXT } from '@callboard/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useBackButton } from '@/hooks/useBackButton';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { SearchChange } from '@/lib/talent/search';
import { colors } from '@/theme';
import type { SearchControl } from '../useSearchRoute';
import { Starters } from './Starters';
import { Suggestions } from './Suggestions';

interface Props extends SearchControl {
  onBrief: (text: string) => void;
  /** Buttons beside the field. */
  actions: ReactNode;
  /** The results, which the suggestions cover while the field is in use. */
  children: ReactNode;
}

export function SearchField({ search, onChange, onBrief, actions, children }: Props) {
  const { wide, split } = useBreakpoint();
  const input = useRef<Pick<TextInput, 'focus' | 'blur'>>(null);
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState(false);
  const text = typed.trim();

  // Not on blur, which comes before the tap on a suggestion. Unsent text stays in the field.
  function close() {
    input.current?.blur();
    setOpen(false);
  }
  function finish() {
    close();
    setTyped('');
  }
  const panel = {
    search,
    onLeave: finish,
    onChange: (change: SearchChange) => (finish(), onChange(change)),
    onBrief: (brief: string) => (finish(), onBrief(brief)),
  };

  useBackButton(close, open);

  const gutters = split ? 'px-5' : 'px-5 md:px-10';
  return (
    <View className="flex-1">
      <View className={`flex-row items-center gap-2 pb-1 pt-3 md:pt-4 ${gutters}`}>
        <TextField
          ref={input}
          label="Search talent"
          hideLabel
          className="flex-1"
          icon={Search}
          placeholder={wide ? 'Describe a role, or type a name' : 'Role, name or skill'}
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="search"
          maxLength={MAX_SEARCH_TEXT}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setOpen(true)}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
          onSubmitEditing={() => (text ? panel.onBrief(text) : close())}
          trailing={
            typed !== '' && (
              <IconButton
                icon={X}
                label="Clear the text"
                color={colors.muted}
                onPress={() => {
                  setTyped('');
                  input.current?.focus();
                }}
              />
            )
          }
        />
        {open && !wide ? (
          <Button label="Cancel" variant="ghost" className="-mr-3" onPress={finish} />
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
                {text ? <Suggestions text={text} {...panel} /> : <Starters {...panel} />}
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
