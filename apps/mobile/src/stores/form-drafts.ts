import { create } from 'zustand';
import { onSessionEnd } from './session';

/** The edited fields of each form that was neither saved nor discarded, by the form's name. */
export const useFormDrafts = create<Record<string, Record<string, unknown> | undefined>>(
  () => ({}),
);
onSessionEnd(() => useFormDrafts.setState({}, true));

export const setFormDraft = (name: string, fields?: Record<string, unknown>) =>
  useFormDrafts.setState({ [name]: fields });
