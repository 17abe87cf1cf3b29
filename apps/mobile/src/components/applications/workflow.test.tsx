import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { undelivered } from '@/components/messages/undelivered';
import { streamPush } from '@/services/push/stream-push';
import { useContactSheet } from '@/stores/contact';
import { anArtist, artistApp, openApp, signUp, tap, type } from '@/testing/app';
import { tray } from '@/testing/notifications';
import { createSimulatedPush } from '@/testing/simulated-push';
import {
  artistActions,
  inviteArtist,
  messageArtist,
  publishCall,
} from '../../../../api/src/testing/workflow';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const artists = artistActions(artistApp);
const realPush = { ...streamPush };

async function startCasting(...names) {
  const recruiter = await signUp();
  const cast = names.map((stageName) => anArtist({ stageName }));
  await artistApp.put('/artist-app/artists', { artists: cast });
  const listed = async (path) => (await recruiter.get(path)).body.items;
  return { recruiter, cast, listed, call: await publishCall(recruiter) };
}

/** Opens the app, and waits for the stream's first event: later ones are not missed. */
async function openLive(url, recruiter) {
  const heard = jest.fn();
  streamPush.onReceive = (handler) =>
    realPush.onReceive((notification) => {
      heard();
      return handler(notification);
    });
  await openApp(url, recruiter);
  await waitFor(() => expect(heard).toHaveBeenCalled());
}

afterEach(() => {
  Object.assign(streamPush, realPush);
  Object.assign(tray, { permission: 'granted', shown: [] });
});

test('a push raises a notification, whose tap opens the invite from a cold start', async () => {
  const { recruiter, cast, call, listed } = await startCasting('Asha Rao');
  const invite = await inviteArtist(recruiter, call.id, cast[0].id, { message: 'Join us' });
  await openLive('/notifications', recruiter);
  await artists.answerInvite(invite.id, 'accepted');
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  const [shown] = tray.shown;
  expect(shown.content.body).toMatch(/^Asha Rao accepted/);

  screen.unmount();
  tray.tap(shown);
  await openApp('/notifications', recruiter);
  await screen.findByText('Join us');
  await waitFor(async () => expect(await listed('/notifications')).toMatchObject([{ read: true }]));
});

test('with notifications denied, the list still fills', async () => {
  tray.permission = 'denied';
  const { recruiter, cast, call } = await startCasting('Asha Rao');
  await openLive('/notifications', recruiter);
  await screen.findByText('Nothing yet');
  await artists.apply(call.id, cast[0].id);
  await screen.findByText(/^Asha Rao applied/);
  expect(tray.shown).toEqual([]);
});

test('a simulated push opens its thread, where further messages raise no alert', async () => {
  const push = createSimulatedPush('token-1');
  Object.assign(streamPush, push);
  const { recruiter, cast, listed } = await startCasting('Asha Rao');
  const { threadId } = await messageArtist(recruiter, cast[0].id);
  await openApp('/notifications', recruiter);
  await screen.findByText('Nothing yet');
  await artists.reply(threadId, 'Which day?');
  const [notification] = await listed('/notifications');
  expect(push.deliver(notification)).toBe(true);

  await act(async () => push.tap(notification));
  await screen.findByText('Which day?');
  expect(push.deliver(notification)).toBe(false);
  expect((await recruiter.get('/me')).body.pushTokens).toEqual(['token-1']);
});

test('a swipe taps the finger and shortlists, and Undo empties the shortlist again', async () => {
  const { recruiter, cast, call, listed } = await startCasting('Asha Rao');
  await artists.apply(call.id, cast[0].id);
  await openApp(`/applications?callId=${call.id}`, recruiter);
  await screen.findByText('Asha Rao');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('applicant-swipe'), [
      { state: State.ACTIVE, translationX: 20 },
      { translationX: 140 },
      { state: State.END, translationX: 140 },
    ]),
  );
  await screen.findByText('Asha Rao shortlisted');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(await listed('/shortlist')).toHaveLength(1);

  await tap('Undo');
  await screen.findByText('Asha Rao is back in review');
  expect(await listed('/shortlist')).toEqual([]);
});

test('inviting several previews the message and reports who was skipped', async () => {
  const { recruiter, cast, call, listed } = await startCasting('Asha Rao', 'Kabir Shah', 'Mira $&');
  await inviteArtist(recruiter, call.id, cast[1].id);
  await openApp('/notifications', recruiter);
  await act(async () =>
    useContactSheet.getState().open({ action: 'invite', artists: cast, callId: call.id }),
  );
  await type('Message', '{name}, read for {role}?');
  await screen.findByText('Asha Rao, read for Lead actor?');
  await tap('Send 3 invites');
  await screen.findByText('2 invited, 1 already invited');
  await tap('See who');
  await screen.findByText('Kabir Shah');
  const sent = (await listed('/invites')).map(({ message }) => message);
  expect(sent).toContain('Mira $&, read for Lead actor?');
});

test('an unsent message is told apart from an earlier one with the same words', () => {
  const sent = (sentAt) => ({ senderRole: 'recruiter', body: 'OK', sentAt });
  const outbox = ['first', 'second'].map((id) => ({ id, body: 'OK', after: '10:00' }));
  expect(undelivered(outbox, [sent('10:00')])).toEqual(outbox);
  expect(undelivered(outbox, [sent('10:01'), sent('10:00')])).toEqual([outbox[1]]);
});
