import { createContext, use, type ComponentType, type PropsWithChildren } from 'react';
import type * as all from '@/components/deferred/all';
import { deferred } from '@/components/deferred/deferred';
import { TalentScreen } from '@/components/talent/TalentScreen';
import { PartsContext, type Parts } from '@/components/talent/useParts';
import { Sheet } from '@/components/ui/Sheet';

const Close = createContext(() => {});

const Opening = ({ children }: PropsWithChildren) => (
  <Sheet title="Opening" onClose={use(Close)}>
    {children}
  </Sheet>
);

function deferredSheet<Props extends { onClose: () => void }>(
  pick: (loaded: typeof all) => ComponentType<Props>,
) {
  const Loaded = deferred(pick, Opening);
  return function DeferredSheet(props: Props) {
    return (
      <Close value={props.onClose}>
        <Loaded {...props} />
      </Close>
    );
  };
}

const PARTS: Parts = {
  FieldPanel: deferred(({ talent }) => talent.FieldPanel),
  FilterPane: deferred(({ talent }) => talent.FilterPane),
  NoResults: deferred(({ talent }) => talent.NoResults),
  CategorySheet: deferredSheet(({ talent }) => talent.CategorySheet),
  FilterSheet: deferredSheet(({ talent }) => talent.FilterSheet),
  PlaceSheet: deferredSheet(({ talent }) => talent.PlaceSheet),
  SaveSearchSheet: deferredSheet(({ talent }) => talent.SaveSearchSheet),
};

export const Talent = () => (
  <PartsContext value={PARTS}>
    <TalentScreen />
  </PartsContext>
);
