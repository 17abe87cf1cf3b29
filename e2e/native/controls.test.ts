import { describe, expect, test } from 'vitest';
import { useApi } from './support/account';
import { PLATFORMS } from './support/bundle';
import { SMALL } from './support/device';
import { launch } from './support/phone';
import { isControl, nameOf } from './support/views';

const signedIn = useApi();
const [BEGAN, ACTIVE] = [2, 4];
const [DEFAULT_ORIENTATION, LANDSCAPE] = [0, 5];

describe.for(PLATFORMS)('%s', (platform) => {
  test('a sheet holds the screen reader, and keeps its input and foot above the keyboard', async () => {
    const phone = await launch((await signedIn(platform, SMALL)).device, '/artists/asha');
    await phone.tap('Schedule');
    await phone.see('Schedule a slot');
    expect(phone.texts()).not.toContain('Monsoon Steps');
    await phone.tap(/^Private note/);
    await phone.showKeyboard();
    expect(phone.isInSight(await phone.field(/^Private note/))).toBe(true);
    expect(phone.isInSight(await phone.control(/^Propose/))).toBe(true);
    await phone.tap('Close');
    await phone.see('Monsoon Steps');
  });

  test('a screen keeps its input above the keyboard', async () => {
    const phone = await launch((await signedIn(platform, SMALL)).device, '/business-profile');
    await phone.tap(/^Short bio/);
    await phone.showKeyboard();
    expect(phone.isInSight(await phone.field(/^Short bio/))).toBe(true);
  });

  test('in the filter sheet no keystroke is overwritten, and a slider drags natively', async () => {
    const phone = await launch((await signedIn(platform)).device, '/talent');
    const { renderer, gestures, emit } = phone.app;
    await phone.tap(/^Filters/);
    await phone.tap('Minimum height');
    for (const text of ['5', '5 ft', '5 ft 1', '5 ft 10']) await phone.type('Minimum height', text);
    expect(renderer.commands.filter(({ command }) => command === 'setTextAndSelection')).toEqual(
      [],
    );
    await phone.control('Show 1 artist');

    const track = (await phone.control('Lowest height')).parent;
    const { tag, config } = [...gestures.values()].find(
      ({ kind, viewTag }) => kind === 'PanGestureHandler' && viewTag === track.family.tag,
    );
    expect(config).toMatchObject({ activeOffsetXEnd: 6, failOffsetYEnd: 12 });
    emit('onGestureHandlerStateChange', { handlerTag: tag, oldState: 0, state: BEGAN });
    emit('onGestureHandlerStateChange', { handlerTag: tag, oldState: BEGAN, state: ACTIVE });
    emit('onGestureHandlerEvent', { handlerTag: tag, state: ACTIVE, x: 0 });
    await phone.control('Show 3 artists');
    expect((await phone.field('Minimum height')).props.text).toBe('');
  });

  test('the photo viewer turns, and its photos leave with the account', async () => {
    const { device } = await signedIn(platform);
    const phone = await launch(device, '/artists/asha');
    const sources = (name: RegExp) =>
      phone
        .views()
        .filter((view) => name.test(view.name))
        .flatMap(({ props }) => props.source ?? []);
    await phone.tap(/^View photo 1/);
    expect(sources(/^RCTImageView/).map(({ uri }) => uri)).toContainEqual(
      expect.stringMatching(/^file:/),
    );
    expect(JSON.stringify(sources(/^RCTImageView/))).not.toContain('http');

    await phone.tap('Rotate');
    expect(device.orientationLocks).toEqual([LANDSCAPE]);
    await phone.rotate();
    const photo = phone
      .views()
      .find((view) => /ExpoImage/.test(view.name) && nameOf(view) === 'Headshot');
    expect([photo.x, photo.y, photo.width, photo.height].map(Math.round)).toEqual([0, 0, 844, 390]);
    await phone.tap('Close');
    expect(device.orientationLocks).toEqual([LANDSCAPE, DEFAULT_ORIENTATION]);

    await phone.rotate();
    await phone.tap(/^Play /);
    const player = () => phone.views().find(({ name }) => /ExpoVideo/.test(name)).family;
    const upright = player();
    await phone.rotate();
    expect(player() === upright, 'a reel plays on when the phone is turned').toBe(true);
    await phone.rotate();

    expect(device.imageCache.size).toBe(2);
    await phone.go('/settings');
    await phone.tap('Sign out');
    await phone.see('Forgot password?');
    expect(device.imageCache.size).toBe(0);
  });
});

test('a toast covers no control and moves none, and Invite leads the profile’s actions', async () => {
  const phone = await launch((await signedIn('ios', SMALL)).device, '/artists/asha');
  const invite = await phone.control('Invite to audition');
  expect(invite.width).toBeGreaterThan((await phone.control('Message')).width * 1.3);
  await phone.tap('Message');
  await phone.type('Message', 'Hello');
  await phone.tap(/^Send/);
  const toast = (await phone.control('Dismiss')).parent;
  const covered = phone
    .views()
    .filter(
      (view) => isControl(view) && view.parent.family !== toast.family && phone.isInSight(view),
    )
    .filter(({ y, height }) => y < toast.y + toast.height && y + height > toast.y);
  expect(covered.map(nameOf)).toEqual([]);
  expect(phone.isInSight(toast)).toBe(true);
  expect((await phone.control('Invite to audition')).y).toBe(invite.y);
});
