import { MAX_BRIEF_LENGTH } from '@callboard/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View, type TextStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme';

const LINE = 22;
const MOST_LINES = 6;
/** About what one line of a phone's field holds. */
const LETTERS_A_LINE = 22;

interface Props extends Omit<TextFieldProps, 'label'> {
  value: string;
  /** While it is not being edited, it is one line high whatever it holds. */
  editing: boolean;
  onClear: () => void;
}

export function BriefInput({ value, editing, onClear, ...input }: Props) {
  const { wide } = useBreakpoint();
  const perLine = LETTERS_A_LINE * (wide ? 2 : 1);
  const needed = value
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / perLine) || 1), 0);
  const height = 24 + LINE * (editing ? Math.min(needed, MOST_LINES) : 1);
  // An input of several lines cannot end its first with an ellipsis, so a text stands in for it.
  const folded = !editing && value !== '';
  const style: TextStyle = {
    ...{ height, minHeight: height, lineHeight: LINE },
    ...(folded && { color: `${colors.ink}00`, overflow: 'hidden' }),
  };
  const over = value.trim().length - MAX_BRIEF_LENGTH;
  return (
    <TextField
      label="Search talent"
      hideLabel
      className="flex-1"
      icon={editing && needed > 1 ? undefined : Search}
      placeholder={wide ? 'Paste a role, or type a name' : 'Role, name or skill'}
      multiline
      // Makes Enter search. Its successor, `submitBehavior`, is unknown to the browser's input.
      blurOnSubmit
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      error={
        over > 0
          ? `A brief holds ${formatCount(MAX_BRIEF_LENGTH)} characters. Cut ${formatCount(over)}.`
          : undefined
      }
      {...{ value, style }}
      {...input}
      trailing={
        <>
          {folded && (
            <View aria-hidden className="pointer-events-none absolute left-[42px] right-11">
              <Text numberOfLines={1} className="text-[16px]">
                {value.slice(0, 200).replace(/\s+/g, ' ')}
              </Text>
            </View>
          )}
          {value !== '' && (
            <IconButton icon={X} label="Clear the text" color={colors.muted} onPress={onClear} />
          )}
        </>
      }
    />
  );
}
