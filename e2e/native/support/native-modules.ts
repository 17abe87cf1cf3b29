import type { Device } from './device';

/** Modules that a release build lacks, or whose absence makes React Native use JavaScript instead. */
const ABSENT =
  /^(EX|Expo|NativeUnimodule|NativePerformance|Native\w+Observer|Blob|PlatformLocalStorage|RNC_Async|FrameRateLogger|Redux|Dev|LogBox)/;

/** A module whose other methods do nothing. */
const lenient = (known = {}) =>
  new Proxy(known, {
    get(target, name: string) {
      if (name in target || name === 'then') return target[name];
      return name === 'getConstants' ? () => ({}) : () => undefined;
    },
  });

const constants = (values) => ({ ...values, getConstants: () => values });
const answering = (value) => (callback) => callback(value);

function asyncStorage({ storage }: Device) {
  const later =
    (work) =>
    (...args) => {
      const done = args.pop();
      const result = work(...args);
      queueMicrotask(() => done(null, result));
    };
  return {
    getAllKeys: later(() => [...storage.keys()]),
    multiGet: later((keys) => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: later((pairs) => pairs.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: later((keys) => keys.forEach((key) => storage.delete(key))),
  };
}

/** React Native's own native modules, and those of libraries from outside Expo. */
export function nativeModules(
  device: Device,
  { clock, renderer, network, onError, gestures, link },
) {
  const { screen } = device;
  const { setTimeout, clearTimeout } = clock.globals;
  const dateDialog = (action: string) => ({
    async open() {
      const timestamp = device.pickedDates.shift()?.getTime();
      return timestamp ? { action, timestamp, utcOffset: 0 } : { action: 'dismissedAction' };
    },
  });
  const animated = {
    startAnimatingNode: (_id, _node, _config, onEnd) => setTimeout(() => onEnd({ finished: true })),
  };
  const known = {
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    NativeDOMCxx: renderer.dom,
    Networking: network.module,
    RNCAsyncStorage: asyncStorage(device),
    NativeMicrotasksCxx: { queueMicrotask: (task) => queueMicrotask(() => clock.guarded(task)) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task) => setTimeout(() => task({ timeRemaining: () => 50 })),
      cancelIdleCallback: clearTimeout,
    },
    ExceptionsManager: {
      reportException: ({ message, extraData }) =>
        onError(`${message.split('\n')[0]}\n${extraData?.rawStack}`),
    },
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(device.platform === 'ios'
        ? { osVersion: '18.0', interfaceIdiom: 'phone' }
        : { Version: 35 }),
    }),
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: { ...screen }, screen: { ...screen } } }),
    },
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: {
      ...constants({ initialAppState: 'active' }),
      getCurrentAppState: answering({ app_state: 'active' }),
    },
    Appearance: { getColorScheme: () => 'dark' },
    StatusBarManager: constants({ HEIGHT: screen.insets.top }),
    I18nManager: constants({ isRTL: false }),
    LinkingManager: { getInitialURL: async () => link },
    IntentAndroid: { getInitialURL: async () => link },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => device.exits++ },
    AlertManager: {
      alertWithArgs: ({ title, buttons }, onPress) =>
        device.alerts.push({
          title,
          press: (label) => onPress(buttons.findIndex((each) => Object.values(each)[0] === label)),
        }),
    },
    DialogManagerAndroid: {
      ...constants({
        buttonClicked: 'clicked',
        buttonPositive: 'buttonPositive',
        buttonNegative: 'buttonNegative',
      }),
      showAlert: (shown, _onError, onPress) =>
        device.alerts.push({
          title: shown.title,
          press: (label) =>
            onPress(
              'clicked',
              Object.keys(shown).find((key) => shown[key] === label),
            ),
        }),
    },
    ImageLoader: {
      getSizeWithHeaders: async () => ({ width: 400, height: 500 }),
    },
    RNCNetInfo: { getCurrentState: async () => device.connection },
    RNCDatePicker: dateDialog('dateSetAction'),
    RNCTimePicker: dateDialog('timeSetAction'),
    RNGestureHandlerModule: {
      install: () => true,
      createGestureHandler: (kind, tag, config) => gestures.set(tag, { kind, tag, config }),
      updateGestureHandler: (tag, config) => Object.assign(gestures.get(tag)?.config ?? {}, config),
      attachGestureHandler: (tag, viewTag) => Object.assign(gestures.get(tag) ?? {}, { viewTag }),
      dropGestureHandler: (tag) => gestures.delete(tag),
    },
  };
  return new Proxy(
    {},
    {
      get: (made, name: string) =>
        ABSENT.test(name) && !known[name] ? null : (made[name] ??= lenient(known[name])),
    },
  );
}
