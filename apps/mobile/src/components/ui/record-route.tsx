import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

/** Makes a screen of a component that a detail pane also shows, taking its id from the route. */
export const recordRoute = (Detail: ComponentType<{ id: string }>) =>
  function RecordRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <Detail key={id} id={id} />;
  };
