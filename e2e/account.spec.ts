import { mailedCodes } from '../apps/api/src/testing/mail';
import sharp from 'sharp';
import { expect, expectAccessible, test, WIDE } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

async function signIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function openAs(page, recruiter, url) {
  await page.goto(url);
  await signIn(page, recruiter);
  await expect(page).toHaveURL(url);
}

async function chooseLogo(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose|Change) logo$/).click();
  await (await chooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The API acts on the next such request, and the app never hears. */
const loseReply = (page, route) =>
  page.route(`**/api${route}`, (request) => request.fetch().then(() => request.abort()), {
    times: 1,
  });

const storedOnDevice = (page) => page.evaluate(() => Object.values(localStorage).join());

test('check 1: a first sign-in opens the profile setup, and Publish waits for it', async ({
  page,
  api,
}) => {
  const recruiter = await api.signUp({ profile: false });
  const project = (await recruiter.post('/projects', { title: 'Monsoon', description: '' })).body;
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, recruiter);
  await expect(page.getByRole('heading', { name: 'Business profile' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Skip for now').click();
  await expect(page).toHaveURL('/dashboard');

  await page.goto(`/calls/new?projectId=${project.id}`);
  await expect(button(page, 'Publish')).toBeDisabled();
  await button(page, 'Set up business profile').click();
  await field(page, 'Company name').fill('L');
  await button(page, 'Save profile').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await expect(page.getByText('Choose a place.')).toBeVisible();

  await field(page, 'Company name').fill('Lantern Films');
  await field(page, 'Your role').fill('Producer');
  await page.getByRole('radio', { name: 'Production' }).click();
  await button(page, /^City/).click();
  await field(page, 'Search cities').fill('bombay');
  await button(page, /^Mumbai/)
    .first()
    .click();
  await field(page, 'Website (optional)').fill('lantern.example');
  await button(page, 'Save profile').click();

  await expect(button(page, 'Publish')).toBeEnabled();
  expect((await recruiter.get('/me')).body.profile).toMatchObject({
    city: 'Mumbai',
    website: 'https://lantern.example',
    complete: true,
  });
});

test('check 12: a deleted account is signed out and cannot sign in again', async ({
  page,
  api,
}) => {
  const recruiter = await api.signUp();
  await page.setViewportSize(WIDE);
  await openAs(page, recruiter, '/settings');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect.poll(async () => (await recruiter.get('/me')).body.notifyPrefs.messages).toBe(false);
  await expectAccessible(page);

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, recruiter);
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
});

test('lost replies and a restart break neither registering, confirming, resetting nor deleting', async ({
  page,
  api,
}) => {
  const mailed = async (kind) =>
    (await mailedCodes(api.context.settings.dataDir, 'priya@example.com', kind))[0];
  await page.goto('/sign-in');
  await button(page, 'Register').click();
  await field(page, 'E-mail').fill(' Priya@Example.com');
  await field(page, 'Password').fill('first password');
  await loseReply(page, '/auth/register');
  await button(page, 'Create account').click();
  await button(page, 'Retry').click();
  await button(page, 'Skip for now').click();
  await page.goto('/settings');
  await button(page, /^Confirm your e-mail address/).click();
  await field(page, 'Code').fill(await mailed('confirmation'));
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(page.getByText('Your address is confirmed.')).toBeVisible();
  await button(page, 'Sign out').click();

  await button(page, 'Forgot password?').click();
  await field(page, 'E-mail').fill('priya@example.com');
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await page.goto('/');
  await button(page, 'Enter code').click();
  await field(page, 'New password').fill('second password');
  await expectAccessible(page);
  const code = await mailed('reset');
  await field(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await loseReply(page, '/auth/reset/confirm');
  await button(page, 'Change password').click();
  await button(page, 'Retry').click();

  await expect(button(page, 'Skip for now')).toBeVisible();
  const login = { email: 'priya@example.com', password: 'second password' };
  expect((await api.anonymous.post('/auth/login', login)).status).toBe(200);

  // The event stream would bring the news of the deletion before Retry could.
  await page.route('**/api/me/events', (route) => route.abort());
  await page.goto('/settings');
  await loseReply(page, '/account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await button(page, 'Retry').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

test('a cut-off HEIC logo is refused, and a sideways photo is saved upright and bare', async ({
  page,
  api,
}) => {
  const recruiter = await api.signUp();
  await openAs(page, recruiter, '/business-profile');
  await field(page, 'Short bio (optional)').fill('Features and series.');
  await chooseLogo(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  await expect(page.getByText(/damaged or cut short/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Short bio (optional)')).toHaveValue('Features and series.');

  const sideways = await sharp({
    create: { width: 200, height: 100, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 4/1 48/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await page.route('**/api/media', (route) => route.abort(), { times: 1 });
  await chooseLogo(page, sideways);
  await button(page, 'Retry').click();
  await expect(button(page, 'Remove logo')).toBeVisible();
  await button(page, 'Save profile').click();
  await expect(page.getByText('Profile saved.')).toBeVisible();

  const { logoUrl, bio } = (await recruiter.get('/me')).body.profile;
  const logo = await sharp(await (await page.request.get(logoUrl)).body()).metadata();
  expect([bio, logo.height / logo.width, logo.exif]).toEqual([
    'Features and series.',
    2,
    undefined,
  ]);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after A signs out, B restarts offline and nothing of A’s is shown or stored', async ({
    page,
    context,
    api,
  }) => {
    const [a, b] = [await api.signUp(), await api.signUp()];
    await a.post('/projects', { title: 'Secret Sequel', description: '' });
    await b.post('/projects', { title: 'Open Mic', description: '' });
    await openAs(page, a, '/projects');
    await expect.poll(() => storedOnDevice(page)).toContain('Secret Sequel');
    await button(page, 'Account menu').click();
    await button(page, 'Sign out').click();

    await signIn(page, b);
    await expect(page).toHaveURL('/dashboard');
    await page.getByRole('tab', { name: 'Projects' }).click();
    await expect.poll(() => storedOnDevice(page)).toContain('Open Mic');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await context.setOffline(true);
    await page.reload();

    await expect(page.getByText('Open Mic')).toBeVisible();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(page.getByText('Secret Sequel')).toHaveCount(0);
    const stored = await storedOnDevice(page);
    for (const trace of ['Secret Sequel', a.email, a.id]) expect(stored).not.toContain(trace);
  });
});
