import { readStored, watchStored, writeStored } from './secret-storage';

/**
 * A value in the keychain, which can fail: locked, restored from another phone, or full. What it
 * will not take lasts until the app closes, and what it will not give reads as absent.
 */
export function secret(name: string) {
  const key = `callboard.${name}`;
  let unstored: { value: string | null } | undefined;
  return {
    read() {
      try {
        return unstored ? unstored.value : readStored(key);
      } catch {
        return null;
      }
    },
    /** Resolves to whether it will outlast the app. */
    async write(value: string | null) {
      const attempt = (unstored = { value });
      try {
        await writeStored(key, value);
        if (unstored === attempt) unstored = undefined;
        return true;
      } catch {
        return false;
      }
    },
    watch: (onChange: () => void) => watchStored(key, onChange),
  };
}
