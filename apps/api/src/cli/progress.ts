const LOG_EVERY_MS = 2000;

/** Rewrites one line on a terminal. In a log it prints a line now and then. */
export async function withProgress<Result>(
  task: (report: (progress: string) => void) => Promise<Result>,
) {
  const { stderr } = process;
  const show = (line: string) => stderr.write(`\r\x1b[K${line}`);
  let loggedAt = -Infinity;
  try {
    return await task((progress) => {
      if (stderr.isTTY) {
        show(progress);
      } else if (performance.now() - loggedAt >= LOG_EVERY_MS) {
        loggedAt = performance.now();
        console.error(progress);
      }
    });
  } finally {
    if (stderr.isTTY) show('');
  }
}
