const FRAME_MS = 8;

/** The app's timers and its `Date`. A test can move them forward, and they end with the app. */
export function createClock(onError: (error: unknown) => void) {
  const timers = new Map<number, { due: number; run: () => void; handle: NodeJS.Timeout }>();
  let lastId = 0;
  let ahead = 0;
  let stopped = false;
  const now = () => Date.now() + ahead;

  function clear(id: number) {
    clearTimeout(timers.get(id)?.handle);
    timers.delete(id);
  }

  function guarded(callback, ...args) {
    try {
      if (!stopped) callback(...args);
    } catch (error) {
      onError(error);
    }
  }

  function start(callback, ms = 0, args = [], repeats = false, id = ++lastId) {
    const run = () => {
      clear(id);
      if (repeats) start(callback, ms, args, true, id);
      guarded(callback, ...args);
    };
    if (!stopped) timers.set(id, { due: now() + ms, run, handle: setTimeout(run, ms) });
    return id;
  }

  return {
    guarded,
    globals: {
      setTimeout: (callback, ms, ...args) => start(callback, ms, args),
      setInterval: (callback, ms, ...args) => start(callback, ms, args, true),
      requestAnimationFrame: (callback) => start(() => callback(performance.now()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      nativePerformanceNow: () => performance.now(),
      Date: new Proxy(Date, {
        construct: (_, args: [number], target) =>
          Reflect.construct(Date, args.length > 0 ? args : [now()], target),
        get: (target, key) => (key === 'now' ? now : target[key]),
      }),
    },
    hasTimerWithin: (ms: number) => [...timers.values()].some(({ due }) => due < now() + ms),
    advance(ms: number) {
      ahead += ms;
      for (const [id, { due, run }] of [...timers]) if (due <= now() && timers.has(id)) run();
    },
    stop() {
      stopped = true;
      for (const id of [...timers.keys()]) clear(id);
    },
  };
}
