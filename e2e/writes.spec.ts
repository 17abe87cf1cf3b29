import { controlsOf, openLive, startCasting, swipe } from './support/casting';
import { expect, PHONE, test, WIDE } from './support/test';

/** Longer than the app waits for the live update about its own change. */
const QUIET_MS = 2_000;

test('a swipe takes four requests at most, and a double tap decides one person', async ({
  page,
  api,
}) => {
  const { call, artists, listed } = await startCasting(page, api);
  const { button, radio, alert } = controlsOf(page);
  const applicants = Array.from({ length: 45 }, (_, n) => ({ stageName: `Applicant ${n}` }));
  for (const id of await api.addArtists(...applicants)) await artists.apply(call.id, id);

  let requests: string[] = [];
  let lastAt = 0;
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    // The check for hidden artists runs by the clock, whatever is tapped.
    if (!/^\/api\/(?!media|artists\/gone)/.test(pathname)) return;
    requests.push(`${request.method()} ${pathname}`);
    lastAt = Date.now();
  });
  const quiet = () => expect.poll(() => Date.now() - lastAt).toBeGreaterThan(QUIET_MS);
  async function requestsOfSwiping(name: string) {
    await quiet();
    requests = [];
    await swipe(page, button(new RegExp(`^${name}, `)), 140);
    await expect(alert(`${name} shortlisted`)).toBeVisible();
    await quiet();
    return requests;
  }

  // Every tab stays alive behind the list, which is scrolled through all three of its pages.
  await openLive(page, '/talent');
  for (const name of ['Projects', 'Schedule', 'Messages', 'Dashboard'])
    await page.getByRole('tab', { name }).click();
  await button('New applications, 45').click();
  await button(/^Applicant 44, /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(/^Applicant 0, /)).toBeInViewport({ timeout: 300 });
  }).toPass();
  const onPhone = await requestsOfSwiping('Applicant 1');
  expect(onPhone.length, onPhone.join()).toBeLessThanOrEqual(4);
  await expect(radio('New, 44')).toBeVisible();
  await expect(button(/^Applicant 1, /)).toBeHidden();

  await page.setViewportSize(WIDE);
  await radio(/^All/).click();
  await button(/^Applicant 43, /).click();
  const besidePane = await requestsOfSwiping('Applicant 43');
  expect(besidePane.length, besidePane.join()).toBeLessThanOrEqual(4);

  await page.setViewportSize(PHONE);
  await radio(/^New/).click();
  await expect(button(/^Applicant 43, /)).toBeHidden();
  // With the clock stopped, the two taps are a double tap however slow the machine is.
  await page.clock.setFixedTime(Date.now());
  const spot = await button('Reject Applicant 42').boundingBox();
  await button('Reject Applicant 42').click();
  await expect.poll(() => button('Reject Applicant 41').boundingBox()).toEqual(spot);
  await button('Reject Applicant 41').click();
  await expect(radio('Rejected, 1')).toBeVisible();
  await button('Back').click();
  await expect(button('New applications, 42')).toBeVisible();
  expect(await listed('/applications?status=rejected')).toMatchObject([
    { artist: { stageName: 'Applicant 42' } },
  ]);
});

test('Retry sends what is on screen, and a discarded form leaves nothing', async ({
  page,
  api,
}) => {
  const { asha, listed } = await startCasting(page, api);
  const { button, radio, field, alert, confirm } = controlsOf(page);
  const failOnce = (path: string) =>
    page.route(`**/api${path}`, (route) => route.abort(), { times: 1 });

  await page.goto('/projects/new');
  await field('Title').fill('Nihgt Ferry');
  await failOnce('/projects');
  await button('Create project').click();
  await expect(button('Retry')).toBeVisible();
  await field('Title').fill('Night Ferry');
  await button('Retry').click();

  await button('New call').click();
  await field('Title').fill('The captain');
  await button(/^Category/).click();
  await radio(/^Actor/).click();
  await field('Application deadline').fill('2020-01-01');
  await button('Publish').click();
  await expect(alert(/today or later/)).toBeVisible();
  await button('Back').click();
  await confirm('Discard');
  expect(await listed('/projects')).toMatchObject([{ title: 'Night Ferry', callCount: 0 }, {}]);

  await page.goto(`/artists/${asha}`);
  await button('Message').click();
  await field('Message').fill('Never mind');
  await failOnce('/messages');
  await button('Send message').click();
  await expect(button('Retry')).toBeVisible();
  await button('Close').click();
  await confirm('Discard');
  await expect(button('Retry')).toBeHidden({ timeout: 2_000 });

  await button('Message').click();
  await field('Message').fill('Friday at ten');
  await button('Send message').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect(alert('Message sent')).toBeVisible();
  expect(await listed('/messages')).toMatchObject([{ body: 'Friday at ten' }]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a screen that is not in the first script opens offline', async ({ page, api }) => {
    await startCasting(page, api);
    const scripts = [];
    page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
    await page.goto('/dashboard');
    await page.evaluate(() => navigator.serviceWorker.ready);
    const first = await (await page.request.get(scripts[0])).text();
    expect(first).not.toContain('Create project');

    await page.context().setOffline(true);
    await page.goto('/projects/new');
    await expect(controlsOf(page).button('Create project')).toBeDisabled();
  });
});
