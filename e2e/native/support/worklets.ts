/** Stands in for react-native-worklets. With no UI thread, worklets run on the app's own. */
export function worklets(clock) {
  const later = (work, ...args) => queueMicrotask(() => clock.guarded(work, ...args));
  const nextFrame = (work, ...args) =>
    void clock.globals.requestAnimationFrame(() => work(...args));
  const same = (value) => value;
  return {
    RuntimeKind: { ReactNative: 1, UI: 2, Worker: 3 },
    WorkletsModule: {},
    serializableMappingCache: { set() {}, get() {} },
    createSerializable: same,
    makeShareable: same,
    isWorkletFunction: (value) => Boolean(value?.__workletHash),
    scheduleOnRN: later,
    scheduleOnUI: nextFrame,
    runOnJS:
      (work) =>
      (...args) =>
        later(work, ...args),
    runOnUI:
      (work) =>
      (...args) =>
        nextFrame(work, ...args),
    runOnUISync: (work, ...args) => work(...args),
    executeOnUIRuntimeSync: same,
  };
}
