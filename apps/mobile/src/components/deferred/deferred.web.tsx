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

type All = typeof import('./all');

/** Lets the first screen ask for its data first. Any longer, and the connection may have gone. */
const HEAD_START_MS = 200;

const useScript = create<{ data?: All; error: Error | null }>(() => ({ error: null }));

function load() {
  useScript.setState({ error: null });
  import('./all').then(
    (data) => useScript.setState({ data }),
    () => useScript.setState({ error: new Error('Check your connection.') }),
  );
}

setTimeout(load, HEAD_START_MS);

function Arriving() {
  const { error } = useScript();
  useEffect(load, []);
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
