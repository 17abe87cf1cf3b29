import {
  createElement,
  Fragment,
  useEffect,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { QueryState } from '@/components/ui/QueryState';
import { useOnline } from '@/hooks/useOnline';

type All = typeof import('./all');

const useScript = create<{ data?: All; error: Error | null }>(() => ({ error: null }));

function load() {
  if (useScript.getState().data) return;
  useScript.setState({ error: null });
  import('./all').then(
    (data) => useScript.setState({ data }),
    () => useScript.setState({ error: new Error('Check your connection.') }),
  );
}

/** Fetches the script behind the first screen, and again once a lost connection is back. */
export function useDeferredScript() {
  const online = useOnline();
  useEffect(load, [online]);
}

function Arriving() {
  const { error } = useScript();
  useDeferredScript();
  // After a new release the old script is gone, and only a new page names its successor.
  const refetch = () => location.reload();
  return (
    <View className="flex-1 justify-center">
      <QueryState
        query={{ data: undefined, error, isPaused: false, isFetching: false, refetch }}
        skeleton={null}
      >
        {() => null}
      </QueryState>
    </View>
  );
}

/** A component of `all.ts`. Suspense would hold its spinner for 300 ms, however soon that came. */
export const deferred = <Props extends object>(
  pick: (loaded: All) => ComponentType<Props>,
  Frame: ComponentType<PropsWithChildren> = Fragment,
) =>
  function Deferred(props: Props) {
    const all = useScript(({ data }) => data);
    return all ? (
      createElement(pick(all), props)
    ) : (
      <Frame>
        <Arriving />
      </Frame>
    );
  };
