import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { bundleOf } from './bundle';
import type { Device } from './device';
import { faultsOf } from './faults';
import { loadApp } from './launch';
import { isInput } from './layout';
import { drawnViews, isControl, isInSight, nameOf, spokenViews } from './views';

const PATIENCE = { timeout: 15_000, interval: 20 };
/** Longer than the app's debounces. */
const QUIET_MS = 130;
const KEYBOARD_HEIGHT = 300;

type Name = string | RegExp;
const matches = (name: Name, text = '') =>
  typeof name === 'string' ? text === name : name.test(text);

/** Starts the app, from a link if there is one, and returns what a user can do with it. */
export async function launch(device: Device, path?: string, register?: (require) => string) {
  const app = loadApp(device, path ? `callboard:/${path}` : null);
  const { renderer, clock, emit } = app;
  const { screen } = device;
  let keyboardHeight = 0;
  onTestFinished(() => {
    app.kill();
    expect(app.errors).toEqual([]);
  });

  const spoken = () => spokenViews(renderer.root());
  const texts = (): string[] => spoken().flatMap((view) => (view.setting ? view.text : []));

  const find = (name: Name, fits) =>
    vi.waitFor(() => {
      const view = spoken().find((each) => fits(each) && matches(name, nameOf(each)));
      if (view) return view;
      const shown = spoken()
        .filter((each) => each.setting || isControl(each))
        .map(nameOf);
      throw new Error(
        `No ${name} among: ${[...new Set(shown)].join(' | ')}\n${app.errors.join('\n')}`,
      );
    }, PATIENCE);

  /** Waits until no request is open and no timer is about to fire. */
  async function settle() {
    const isBusy = () => app.network.isBusy() || clock.hasTimerWithin(QUIET_MS);
    const deadline = Date.now() + PATIENCE.timeout;
    for (let calm = 0; calm < 2; calm = isBusy() ? 0 : calm + 1) {
      if (Date.now() > deadline) throw new Error('The app never came to rest.');
      await sleep(2);
      app.frame();
    }
  }
  const settling =
    <Args extends unknown[]>(act: (...args: Args) => unknown) =>
    async (...args: Args) => {
      await act(...args);
      await settle();
    };

  function touch(view) {
    const [pageX, pageY] = [view.x + view.width / 2, view.y + view.height / 2];
    const finger = {
      identifier: 0,
      target: view.family.tag,
      pageX,
      pageY,
      timestamp: performance.now(),
    };
    renderer.send(view, 'topTouchStart', {
      ...finger,
      touches: [finger],
      changedTouches: [finger],
    });
    renderer.send(view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }

  const phone = {
    app,
    settle,
    texts,
    views: () => drawnViews(renderer.root()),
    see: (text: Name) => find(text, (view) => view.setting),
    control: (name: Name) => find(name, isControl),
    field: (label: Name) => find(label, isInput),
    isInSight: (view) => isInSight(view, screen.height - keyboardHeight),

    /** Errors since the last look, and what is wrong with the layout now. */
    faults() {
      const { code } = bundleOf(device.platform);
      const isLabel = (text: string) => code.includes(`"${text}"`) || code.includes(`'${text}'`);
      const thrown = app.errors.splice(0).map((error) => `error: ${error}`);
      return [...thrown, ...faultsOf(renderer.root(), isLabel)];
    },

    go: settling((url: string) => app.require('expo-router/build/exports.js').router.replace(url)),
    tap: settling(async (name: Name) => {
      const view = await phone.control(name);
      if (!isInput(view)) return touch(view);
      // A native input that has the focus reports nothing when it is tapped again.
      const { TextInput } = app.require('react-native/index.js');
      if (TextInput.State.currentlyFocusedInput()?.__nativeTag !== view.family.tag)
        renderer.send(view, 'topFocus');
    }),
    type: settling(async (label: Name, text: string) => {
      const view = await phone.field(label);
      view.family.edits = (view.family.edits ?? 0) + 1;
      renderer.send(view, 'topChange', { text, eventCount: view.family.edits });
    }),
    answerAlert: settling((label: string) => device.alerts.pop().press(label)),
    /** Android's Back, which goes to a modal's window before the app's. */
    back: settling(() => {
      const modal = phone.views().findLast(({ name }) => /ModalHostView/.test(name));
      return modal ? renderer.send(modal, 'topRequestClose') : emit('hardwareBackPress');
    }),
    showKeyboard: settling(() => {
      keyboardHeight = KEYBOARD_HEIGHT;
      // Android leaves its navigation bar out of the height.
      const height = keyboardHeight - (device.platform === 'android' ? screen.insets.bottom : 0);
      const endCoordinates = {
        screenX: 0,
        screenY: screen.height - keyboardHeight,
        width: screen.width,
        height,
      };
      const events =
        device.platform === 'ios' ? ['keyboardWillShow', 'keyboardDidShow'] : ['keyboardDidShow'];
      for (const name of events) emit(name, { endCoordinates, duration: 0, easing: 'keyboard' });
    }),
    rotate: settling(() => {
      Object.assign(screen, { width: screen.height, height: screen.width });
      emit('didUpdateDimensions', { window: { ...screen }, screen: { ...screen } });
      renderer.invalidate();
    }),
    connect: settling(
      (connection: Device['connection'], reachesApi = connection.isConnected !== false) => {
        Object.assign(device, { connection, reachesApi });
        if (!reachesApi) app.network.cutStreams();
        emit('netInfo.networkStatusDidChange', connection);
      },
    ),
    wait: settling(clock.advance),
    kill: app.kill,
  };

  app.run(register?.(app.require));
  await settle();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof launch>>;
