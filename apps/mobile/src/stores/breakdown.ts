import { create } from 'zustand';
import { onSessionEnd } from './session';

/** The text that `/breakdown` opens with, which is too long for a route's parameter. */
export const useBreakdownText = create<{ text: string }>(() => ({ text: '' }));
onSessionEnd(() => useBreakdownText.setState({ text: '' }));
