import { router, useLocalSearchParams, type Href } from 'expo-router';
import PanelRight from 'lucide-react-native/icons/panel-right';
import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { goBack } from '@/lib/navigation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const LIST_WIDTH = 480;
const InPane = createContext(false);

/** Opens a row beside its list where there is room, and else as the screen that `linkTo` names. */
export function usePane<Row extends { id: string }>(
  linkTo: (row: Row) => Href,
  initial?: { id: string },
) {
  const { split } = useBreakpoint();
  const { open: openId } = useLocalSearchParams<{ open?: string }>();
  return {
    selectedId: split ? (openId ?? initial?.id) : undefined,
    open: (row: Row) => (split ? router.setParams({ open: row.id }) : router.push(linkTo(row))),
  };
}

interface Props {
  /** The list's Screen. */
  children: ReactNode;
  detail: ReactNode;
  /** What the pane says while nothing is open. Without it the list has the whole width. */
  prompt?: { title: string; message: string } | false;
}

export function ListDetail({ children, detail, prompt }: Props) {
  const { split } = useBreakpoint();
  const hasPane = split && Boolean(detail || prompt);
  return (
    <View className="w-full max-w-[1280px] flex-1 flex-row self-center">
      <View style={hasPane ? { width: LIST_WIDTH } : { flex: 1 }}>{children}</View>
      {hasPane && (
        <View className="flex-1 justify-center border-l border-line">
          <InPane value>
            {detail || (prompt && <EmptyState icon={PanelRight} tone="neutral" {...prompt} />)}
          </InPane>
        </View>
      )}
    </View>
  );
}

/** The width that a record's screen has to itself. */
export function useDetailWidth() {
  const { width } = useBreakpoint();
  return use(InPane) ? width - LIST_WIDTH : width;
}

/** A record's Screen. Beside its list it needs no way back. */
export function DetailScreen({ back, ...props }: ComponentProps<typeof Screen>) {
  return <Screen back={use(InPane) ? undefined : back} {...props} />;
}

/** Returns the function that shows another record of the list in this one's place. */
export function useOpenInstead(linkTo: (id: string) => Href) {
  const inPane = use(InPane);
  return (id: string) => (inPane ? router.setParams({ open: id }) : router.replace(linkTo(id)));
}

/** Returns the function that leaves a record, after it was deleted for example. */
export function useLeave(list: Href) {
  const inPane = use(InPane);
  return () => (inPane ? router.setParams({ open: undefined }) : goBack(list));
}
