import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A line of a menu, which opens a sheet about its subject or acts on it at once. */
export type MenuAction<Subject> = {
  icon: LucideIcon;
  label: string;
  detail?: string;
  when?: (subject: Subject) => unknown;
} & (
  | { Sheet: ComponentType<Subject & { onClose: () => void }> }
  | { run: (subject: Subject) => unknown }
);

interface Props<Subject> {
  title: string;
  actions: MenuAction<Subject>[];
  subject: Subject;
  /** Draws the button that opens the menu, in place of the three dots. */
  button?: (open: () => void) => ReactNode;
}

export function ActionMenu<Subject extends object>(props: Props<Subject>) {
  const { title, actions, subject, button } = props;
  const [listing, setListing] = useState(false);
  const [chosen, setChosen] = useState<MenuAction<Subject>>();
  const offered = actions.filter(({ when }) => !when || when(subject));
  const open = () => setListing(true);

  function choose(action: MenuAction<Subject>) {
    setListing(false);
    if ('run' in action) action.run(subject);
    else setChosen(action);
  }

  return (
    <>
      {offered.length > 0 &&
        (button?.(open) ?? (
          <IconButton icon={Ellipsis} label={title} variant="raised" onPress={open} />
        ))}
      <Sheet open={listing} title={title} onClose={() => setListing(false)}>
        <View>
          {offered.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              detail={action.detail}
              onPress={() => choose(action)}
            />
          ))}
        </View>
      </Sheet>
      {chosen && 'Sheet' in chosen && (
        <chosen.Sheet {...subject} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
