// A browser gets the dialog, which holds the keyboard focus and needs no gesture libraries.
export { Dialog as BottomPanel } from './Dialog';
