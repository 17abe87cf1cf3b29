import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchConnectivity } from '@/services/connectivity';

watchConnectivity();

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
