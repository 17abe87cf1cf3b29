import { createContext, runInContext } from 'node:vm';
import { readable, runBundle } from './bundle';
import { createClock } from './clock';
import type { Device } from './device';
import { expoGlobal } from './expo-modules';
import { nativeModules } from './native-modules';
import { createNetwork } from './network';
import { createRenderer } from './renderer';
import { worklets } from './worklets';

/** Loads the production bundle on a device, as the native shell would. `link` is the URL that opened it. */
export function loadApp(device: Device, link: string | null) {
  const errors: string[] = [];
  const gestures = new Map();
  const onError = (trace: string) => errors.push(readable(device.platform, trace));
  const clock = createClock((error: Error) => onError(error.stack ?? String(error)));
  const emit = (name: string, payload?: unknown) =>
    clock.guarded(() => context.__rctDeviceEventEmitter.emit(name, payload));
  const renderer = createRenderer(device.screen, clock);
  const network = createNetwork(device, emit);

  const context = createContext({
    ...clock.globals,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook() {},
    nativeFabricUIManager: renderer.uiManager,
    nativeModuleProxy: nativeModules(device, { clock, renderer, network, onError, gestures, link }),
    expo: expoGlobal(device, network, link),
    // What Hermes has built in.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    TextEncoder,
    // These have Reanimated work in JavaScript, and finish each animation at once.
    jest: {},
    _WORKLET: false,
    __RUNTIME_KIND: 1,
    _getAnimationTimestamp: () => performance.now(),
    _REANIMATED_IS_REDUCED_MOTION: true,
  });
  // Errors from the stand-ins come from another realm, and React Native would drop their message.
  const AppError = runInContext('globalThis.global = globalThis; Error', context);
  Object.defineProperty(AppError, Symbol.hasInstance, {
    value(error) {
      return this === AppError && error instanceof Error
        ? true
        : Object.prototype.isPrototypeOf.call(this.prototype, error);
    },
  });
  const require = runBundle(device.platform, context, {
    '/node_modules/react-native-worklets/src/index.ts': worklets(clock),
  });

  return {
    errors,
    gestures,
    clock,
    renderer,
    network,
    emit,
    require,
    /** On a phone Reanimated works out its derived values on every frame. */
    frame: () => clock.guarded(() => context.__mapperRun?.()),
    run: (name = 'main') =>
      context.RN$AppRegistry.runApplication(name, { rootTag: 1, initialProps: {}, fabric: true }),
    /** As the system ends an app: with no warning. */
    kill() {
      clock.stop();
      network.stop();
      renderer.release();
    },
  };
}
