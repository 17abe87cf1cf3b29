import path from 'node:path';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { Alert, Dimensions } from 'react-native';
import { API_URL } from '@/services/api';
import { endSession, startSession } from '@/stores/session';
import { dismissToast } from '@/stores/toast';
import { apiClient } from '../../../api/src/testing/client';
import { ARTIST_API_KEY } from '../../../api/src/testing/fixtures';
import { signUpAt } from '../../../api/src/testing/recruiter';

export { anArtist } from '../../../api/src/testing/fixtures';
export const artistApp = apiClient(API_URL, ARTIST_API_KEY);
export const signUp = (options?) => signUpAt(API_URL, options);

// Replies from the API arrive between a test's steps.
notifyManager.setNotifyFunction((notify) => act(notify));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const routes = requireContext(path.join(__dirname, '../../app'));

/** Starts the whole app on a phone-sized window, signed in as `recruiter` if there is one. */
export async function openApp(url: string, recruiter?: { token: string }) {
  Dimensions.set({ window: PHONE, screen: PHONE });
  onlineManager.setOnline(true);
  dismissToast();
  await (recruiter ? startSession(recruiter.token, false) : endSession());
  render(<ExpoRoot context={routes} location={url} />);
  await act(async () => {});
}

export const setOnline = (online: boolean) => act(() => onlineManager.setOnline(online));

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Answers the next native confirmation with the button of this name. */
export const answerNextAlert = (name: string) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementationOnce((_title, _message, buttons) =>
      buttons.find(({ text }) => text === name).onPress(),
    );
