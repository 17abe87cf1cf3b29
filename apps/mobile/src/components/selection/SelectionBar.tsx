import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { CONTACT_ACTIONS, useContact, type Recipient } from '@/stores/contact';
import { colors } from '@/theme';
import { SelectMany, type SelectManyProps } from './SelectMany';

interface ActionProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  primary?: boolean;
}

/** One of the bar's buttons. A screen reader says "<label> selected". */
export function SelectionAction({ icon: Icon, label, primary, ...props }: ActionProps) {
  const color = primary ? colors['on-accent'] : colors.ink;
  return (
    <Touchable
      label={`${label} selected`}
      className={cn(
        'min-h-[52px] min-w-11 grow items-center justify-center gap-1 rounded-xl px-1 md:min-h-11 md:grow-0 md:flex-row md:gap-2 md:px-3.5',
        primary ? 'bg-accent' : 'bg-raised',
      )}
      {...props}
    >
      <Icon size={18} color={color} />
      <Text variant="label" className="text-[12px] md:text-[13px]" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const CONTACTS = ['shortlist', 'invite', 'ask', 'message'] as const;
/** Beside a main action, the others are in its menu. */
const FEW_CONTACTS = ['invite', 'message'] as const;

interface Props {
  artists: Recipient[];
  onClear: () => void;
  /** The role being cast, which the sheets then open with. */
  callId?: string | null;
  /** Offers to select the first 20, or all. */
  many?: SelectManyProps;
  /** The main action. It takes the place of Shortlist, and Invite steps back. */
  main?: ReactNode;
  /** More SelectionActions. */
  children?: ReactNode;
}

/** Goes under a list, and shows while anyone in it is selected. */
export function SelectionBar({ artists, onClear, callId, many, main, children }: Props) {
  const contact = useContact();
  if (artists.length === 0) return null;
  return (
    <View
      role="toolbar"
      aria-label="Selection"
      className="border-t border-line bg-sheet px-3 pb-2 md:flex-row md:flex-wrap md:items-center md:justify-between md:gap-x-4 md:px-7 md:pt-2"
    >
      <View className="flex-row items-center gap-1">
        <IconButton icon={X} label="Clear selection" color={colors.muted} onPress={onClear} />
        <Text variant="strong" aria-live="polite" className="grow">
          {artists.length} selected
        </Text>
        {many && <SelectMany {...many} />}
      </View>
      <View className="max-w-full flex-row flex-wrap gap-1.5 md:gap-2">
        {main}
        {(main ? FEW_CONTACTS : CONTACTS).map((action) => (
          <SelectionAction
            key={action}
            {...CONTACT_ACTIONS[action]}
            primary={!main && action === 'invite'}
            onPress={() => contact({ action, artists, callId, onDone: onClear })}
          />
        ))}
        {children}
      </View>
    </View>
  );
}
