import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SCREENS, type Visit } from './screens';
import { addRecords, useApi } from './support/account';
import { SMALL, TALL } from './support/device';
import { launch, type Phone } from './support/phone';

const LARGE_TEXT = 2;
const signedIn = useApi();

test('every route has a way to be visited', () => {
  const files = readdirSync(new URL('../../apps/mobile/app', import.meta.url), { recursive: true });
  const routes = (files as string[])
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('_layout'))
    .map((file) => file.replace(/\(\w+\)\/|(\/index)?(\.\w+)?\.tsx?$/g, ''));
  expect(Object.keys(SCREENS).sort()).toEqual([...new Set(routes)].sort());
});

async function visit(phone: Phone, { url, shows, opens = [] }: Visit) {
  const look = async (where: string, text: string | RegExp) => {
    await phone.see(text);
    await phone.settle();
    return [...new Set(phone.faults())].map((fault) => `${where}: ${fault}`);
  };
  const faults = [];
  try {
    await phone.go(url);
    faults.push(...(await look(url, shows)));
    for (const steps of opens) {
      for (const name of steps.slice(0, -1)) await phone.tap(name);
      faults.push(...(await look(`${url} › ${steps.at(-2)}`, steps.at(-1))));
      await phone.tap(/^(Close|Cancel|Clear selection)$/);
    }
  } catch (error) {
    faults.push(`${url}: ${error.message}`);
  }
  return faults;
}

// Each platform meets both sizes and both scales of text, and so does each size.
test.for([
  { platform: 'ios', size: TALL, fontScale: 1 },
  { platform: 'ios', size: SMALL, fontScale: LARGE_TEXT },
  { platform: 'android', size: SMALL, fontScale: 1 },
  { platform: 'android', size: TALL, fontScale: LARGE_TEXT },
] as const)(
  'every screen is sound on $platform, $size.width wide, text × $fontScale',
  async ({ platform, size, fontScale }) => {
    const records = await addRecords(await signedIn(platform, size, fontScale));
    const only = new RegExp(process.env.ROUTES ?? '');
    const visits = Object.entries(SCREENS).flatMap(([route, make]) =>
      only.test(route) ? make(records) : [],
    );
    const faults = [];
    for (const signedOut of [false, true]) {
      if (signedOut) records.device.keychain.clear();
      const phone = await launch(records.device);
      for (const each of visits.filter((visit) => Boolean(visit.signedOut) === signedOut))
        faults.push(...(await visit(phone, each)));
      phone.kill();
    }
    expect(faults).toEqual([]);
  },
);
