import { randomFillSync, randomUUID } from 'node:crypto';
import type { Device } from './device';

const ABSENT = /^(ExpoGo|ExpoUpdates|ExpoObserve|ExpoAppMetrics|ExpoDev|NativeModulesProxy)/;

const VIEW_PROPS = ['source', 'contentFit', 'colors', 'player', 'fullscreenOptions'];

class EventEmitter {
  #listeners: [string, (...args) => void][] = [];
  addListener(name, listener) {
    this.#listeners.push([name, listener]);
    return { remove: () => this.removeListener(name, listener) };
  }
  removeListener(name, listener) {
    this.#listeners = this.#listeners.filter(([at, each]) => at !== name || each !== listener);
  }
  removeAllListeners(name) {
    this.#listeners = this.#listeners.filter(([at]) => at !== name);
  }
  emit(name, ...args) {
    for (const [at, listener] of [...this.#listeners]) if (at === name) listener(...args);
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

/** A module whose other methods do nothing and whose other classes are empty, so any can load. */
function lenient(known = {}) {
  const module = Object.assign(new EventEmitter(), known);
  for (const name of ['addListener', 'removeListener', 'removeAllListeners', 'emit'])
    module[name] = module[name].bind(module);
  return new Proxy(module, {
    get(target, name) {
      if (name in target || typeof name !== 'string' || name === 'then') return target[name];
      if (/^[A-Z]/.test(name)) return (target[name] = class extends SharedObject {});
      return name.endsWith('Async') ? async () => undefined : () => undefined;
    },
  });
}

function secureStore(device: Device) {
  const unlessBroken =
    (work) =>
    (...args) => {
      if (device.keychainFails) throw new Error('Could not decrypt the value.');
      return work(...args);
    };
  const read = unlessBroken((key) => device.keychain.get(key) ?? null);
  const write = unlessBroken((value, key) => void device.keychain.set(key, value));
  const remove = unlessBroken((key) => void device.keychain.delete(key));
  return {
    getValueWithKeySync: read,
    setValueWithKeySync: write,
    getValueWithKeyAsync: async (key) => read(key),
    setValueWithKeyAsync: async (value, key) => write(value, key),
    deleteValueWithKeyAsync: async (key) => remove(key),
  };
}

/** `globalThis.expo`, through which Expo's libraries reach their native halves. */
export function expoGlobal(device: Device, network, link: string | null) {
  const { notifications, location, photos } = device.permissions;
  const manifest = {
    name: 'Callboard',
    scheme: 'callboard',
    version: '0.0.0',
    extra: { apiUrl: device.apiUrl },
  };
  const known = {
    ExponentConstants: { manifest, executionEnvironment: 'bare' },
    ExpoFetchModule: network.expoFetch(SharedObject),
    ExpoLinking: { getLinkingURL: () => link },
    ExpoSecureStore: secureStore(device),
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoCrypto: { getRandomValues: randomFillSync, randomUUID },
    ExpoImage: {
      async prefetch(urls) {
        for (const url of urls) device.imageCache.add(url);
        return true;
      },
      getCachePathAsync: async (url) =>
        device.imageCache.has(url) ? `/cache/${url.split('/').at(-1)}` : null,
      clearDiskCache: async () => device.imageCache.clear(),
    },
    ExpoVideo: {
      VideoPlayer: class extends SharedObject {
        play() {}
        pause() {}
        replace() {}
      },
    },
    ExpoScreenOrientation: { lockAsync: async (lock) => void device.orientationLocks.push(lock) },
    ExpoLocation: {
      requestForegroundPermissionsAsync: location.ask,
      getForegroundPermissionsAsync: location.read,
      getCurrentPositionAsync: async () => ({ coords: device.position }),
    },
    ExponentImagePicker: {
      requestMediaLibraryPermissionsAsync: photos.ask,
      launchImageLibraryAsync: async () =>
        device.pickedPhoto
          ? { canceled: false, assets: [device.pickedPhoto] }
          : { canceled: true, assets: null },
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: notifications.read,
      requestPermissionsAsync: notifications.ask,
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) =>
        void device.tray.push({ identifier, content, trigger }),
    },
    ExpoNotificationPresenter: {
      dismissAllNotificationsAsync: async () => void device.tray.splice(0),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => device.tappedNotification,
      clearLastNotificationResponse: () => void (device.tappedNotification = null),
    },
  };
  return {
    EventEmitter,
    SharedObject,
    SharedRef: class extends SharedObject {},
    NativeModule: class extends EventEmitter {},
    uuidv4: randomUUID,
    getViewConfig: () => ({
      validAttributes: Object.fromEntries(VIEW_PROPS.map((name) => [name, true])),
      directEventTypes: {},
    }),
    modules: new Proxy(
      {},
      {
        get: (made, name: string) =>
          ABSENT.test(name) ? undefined : (made[name] ??= lenient(known[name])),
      },
    ),
  };
}
