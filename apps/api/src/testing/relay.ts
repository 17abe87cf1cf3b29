import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/** Stands between the API and PostgreSQL on loopback, and fails as networks and servers do. */
export async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const links = new Set<{ ends: Socket[]; isSilent: boolean }>();
  let fatalText: string | undefined;

  const relay = net.createServer((inner) => {
    const outer = net.connect(Number(target.port || 5432), target.hostname);
    const link = { ends: [inner, outer], isSilent: false };
    links.add(link);
    for (const [from, to] of [link.ends, link.ends.toReversed()]) {
      from.setNoDelay().on('error', () => undefined);
      from.on('data', (bytes: Buffer) => {
        if (fatalText && bytes.includes(fatalText)) from.destroy();
        else if (!link.isSilent) to.write(bytes);
      });
      from.on('close', () => {
        if (!link.isSilent) to.end();
        if (to.destroyed) links.delete(link);
      });
    }
  });
  const open = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  const { port } = relay.address() as AddressInfo;

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    /** How many connections the API still holds. */
    count: () => [...links].filter(({ ends: [inner] }) => !inner.destroyed).length,
    /** The connections that are open now pass nothing more, and neither end is told. */
    silence: () => links.forEach((link) => (link.isSilent = true)),
    /** Drops a connection as soon as it sends this text. */
    dropOn: (text?: string) => (fatalText = text),
    close() {
      relay.close();
      links.forEach(({ ends }) => ends.forEach((socket) => socket.destroy()));
    },
    reopen: () => open(port),
  };
}
