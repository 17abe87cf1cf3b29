import { describe, expect, test } from 'vitest';
import { inviteArtist } from '../../apps/api/src/testing/workflow';
import { aPhoto, useApi } from './support/account';
import { PLATFORMS } from './support/bundle';
import type { Answer } from './support/device';
import { launch } from './support/phone';

const signedIn = useApi();
const WIFI = { type: 'wifi', isConnected: true };
const NONE = { type: 'none', isConnected: false };

describe.for(PLATFORMS)('%s', (platform) => {
  test('notifications granted: a tap opens the record, from a cold start too', async () => {
    const { device, recruiter, call, artists, listed } = await signedIn(platform);
    const invite = await inviteArtist(recruiter, call.id, 'asha', { message: 'Join us' });
    const running = await launch(device, '/notifications');
    expect(device.permissions.notifications.prompts).toBe(1);
    await artists.answerInvite(invite.id, 'accepted');
    await expect.poll(() => device.tray).toHaveLength(1);
    expect(device.tray[0].content.body).toMatch(/^Asha Rao accepted/);
    running.kill();

    device.tappedNotification = { notification: { request: device.tray[0] } };
    const phone = await launch(device);
    await phone.see('Join us');
    await expect.poll(() => listed('/notifications')).toMatchObject([{ read: true }]);
    await phone.tap('Back');
    await phone.see('Needs you');
  });

  test.for<Answer>(['deny', 'never'])(
    'told "%s", each permission has its way round',
    async (answer) => {
      const { device, call, artists } = await signedIn(platform);
      const { notifications, location, photos } = device.permissions;
      for (const permission of [notifications, location, photos]) permission.answer = answer;
      const phone = await launch(device, '/notifications');
      await artists.apply(call.id, 'asha');
      await phone.see(/^Asha Rao applied/);
      await phone.connect(NONE);
      await phone.connect(WIFI);
      expect([device.tray, notifications.prompts]).toEqual([[], 1]);

      await phone.go('/business-profile');
      await phone.tap('Choose logo');
      await phone.see(/can’t see your photos/);
      await phone.control('Allow photos in Settings');
      await phone.tap(/^City:/);
      await phone.tap('Use my location');
      await phone.see(/^Location is off/);

      // Only Android shows a prompt again, and not once it was told never to.
      location.answer = 'allow';
      await phone.tap('Use my location');
      if (platform === 'ios' || answer === 'never') {
        expect(location.prompts).toBe(1);
        await phone.type('Search cities', 'Pune');
        await phone.tap(/^Pune, Maharashtra/);
      }
      await phone.control('City: Pune');
    },
  );

  test('location and photos granted: the place and the picked logo are saved', async () => {
    const { device, recruiter } = await signedIn(platform);
    const phone = await launch(device, '/business-profile');
    await phone.tap('Choose logo');
    expect(phone.texts()).not.toContain('Change logo');

    device.pickedPhoto = {
      uri: 'file:///picked.jpg',
      fileName: 'picked.jpg',
      mimeType: 'image/jpeg',
    };
    device.files.set(device.pickedPhoto.uri, await aPhoto());
    await phone.tap('Choose logo');
    await phone.see('Change logo');
    await phone.tap(/^City:/);
    await phone.tap('Use my location');
    await phone.control('City: Pune');
    await phone.tap('Save profile');
    const { profile } = (await recruiter.get('/me')).body;
    expect(profile.city).toBe('Pune');
    expect((await fetch(profile.logoUrl)).status).toBe(200);
  });

  test('the date picker sets a slot’s start, and cancelling it changes nothing', async () => {
    const { device, listed } = await signedIn(platform);
    const start = new Date(Date.now() + 5 * 24 * 3_600_000);
    start.setHours(15, 30, 0, 0);
    const phone = await launch(device, '/artists/asha');
    await phone.tap('Schedule');
    const label = (await phone.control(/^Start.*10:00 AM$/)).props.accessibilityLabel;
    await phone.tap(label);
    await phone.control(label);
    if (platform === 'android') {
      device.pickedDates = [start, start];
      await phone.tap(label);
    } else {
      const picker = phone.views().find(({ name }) => name === 'RNDateTimePicker');
      phone.app.renderer.send(picker, 'topChange', { timestamp: start.getTime(), utcOffset: 0 });
    }
    await phone.control(/^Start.*3:30 PM$/);
    await phone.tap(/^Propose/);
    await expect.poll(() => listed('/slots')).toMatchObject([{ start: start.toISOString() }]);
  });

  test('a keychain that fails leads to sign-in, which still works', async () => {
    const { device, recruiter } = await signedIn(platform);
    device.keychainFails = true;
    const phone = await launch(device);
    await phone.type('E-mail', recruiter.email);
    await phone.type('Password', recruiter.password);
    await phone.tap('Sign in');
    await phone.see('Needs you');
  });

  test('the Offline banner follows the network, and the API behind it', async () => {
    const { device } = await signedIn(platform);
    device.connection = { type: 'unknown', isConnected: null };
    const phone = await launch(device, '/projects');
    const isOffline = () => phone.texts().includes('Offline');
    await phone.see('Monsoon Letters');
    expect(isOffline()).toBe(false);

    await phone.connect(NONE);
    expect(isOffline()).toBe(true);
    await phone.see('Monsoon Letters');
    await phone.connect({ type: 'cellular', isConnected: true });
    expect(isOffline()).toBe(false);

    await phone.connect(WIFI, false);
    await expect.poll(isOffline).toBe(true);
    device.reachesApi = true;
    await expect.poll(isOffline).toBe(false);
  });
});

test('Android’s Back closes what is on top, guards a form, and leaves only from the dashboard', async () => {
  const { device } = await signedIn('android');
  const phone = await launch(device);
  await phone.tap('Talent');
  await phone.tap('Search talent');
  await phone.see('Cancel');
  await phone.back();
  expect(phone.texts()).not.toContain('Cancel');
  await phone.tap('Search talent');
  await phone.see('Cancel');
  await phone.back();

  await phone.tap(/^Asha Rao, age/);
  await phone.tap(/^View photo 1/);
  await phone.back();
  await phone.tap('Message');
  await phone.type('Message', 'Are you free?');
  await phone.back();
  await phone.answerAlert('Keep editing');
  expect((await phone.field('Message')).text).toBe('Are you free?');
  await phone.back();
  await phone.answerAlert('Discard');
  await phone.see('Monsoon Steps');

  await phone.back();
  await phone.field('Search talent');
  await phone.back();
  await phone.see('Needs you');
  expect(device.exits).toBe(0);
  await phone.back();
  expect(device.exits).toBe(1);
});
