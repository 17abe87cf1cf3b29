import { runSql } from '../apps/api/src/testing/databases';
import {
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
} from '../apps/api/src/testing/workflow';
import { controlsOf, openLive, startCasting, swipe } from './support/casting';
import { expect, expectAccessible, PHONE, test, WIDE } from './support/test';

test('check 2: a backwards age range blocks publishing until it is fixed', async ({
  page,
  api,
}) => {
  const { listed } = await startCasting(page, api);
  const { button, radio, field, text, alert } = controlsOf(page);
  await page.goto('/projects');
  await button('New project').click();
  await field('Title').fill('Night Ferry');
  await button('Create project').click();
  await button('New call').click();
  await field('Title').fill('The captain');
  await button(/^Category/).click();
  await radio(/^Actor/).click();
  await field('Minimum age').fill('30');
  await field('Maximum age').fill('20');
  await button('Publish').click();
  await expect(alert(/age range/)).toBeInViewport();
  expect(await listed('/calls')).toHaveLength(1);

  // Only the API can refuse this one.
  await field('Maximum age').fill('45');
  await field('Application deadline').fill('2020-01-01');
  await button('Publish').click();
  await expect(alert(/today or later/)).toBeVisible();
  await expectAccessible(page);

  await field('Application deadline').fill(hoursFromNow(72).slice(0, 10));
  await button('Publish').click();
  await expect(text('published')).toBeVisible();
  const captains = (await listed('/calls')).filter(({ title }) => title === 'The captain');
  expect(captains).toMatchObject([{ status: 'published', ageMin: 30, ageMax: 45 }]);
  await button('Back').click();
  await expect(button(/^The captain, published/)).toBeVisible();
});

test('check 5: opening an application marks it viewed, and the count drops', async ({
  page,
  api,
}) => {
  const { call, asha, kabir, artists } = await startCasting(page, api);
  const { button, radio, text } = controlsOf(page);
  await artists.apply(call.id, asha, 'I grew up on this street.');
  await artists.apply(call.id, kabir);
  await page.goto('/dashboard');
  const count = (n: number) => button(`New applications, ${n}`);
  await count(2).click();
  await expect(radio('New, 2')).toBeChecked();
  await button(/^Asha Rao.*new$/).click();
  await expect(text('viewed')).toBeVisible();
  await expect(text('I grew up on this street.')).toBeVisible();
  await button('Back').click();
  await expect(radio('Viewed, 1')).toBeVisible();
  await expect(button(/^Asha Rao/)).toBeHidden();
  await button('Back').click();
  await expect(count(1)).toBeVisible();
});

test('check 6: a swipe shortlists an applicant, and Undo takes back a rejection', async ({
  page,
  api,
}) => {
  const { call, asha, kabir, artists, listed } = await startCasting(page, api);
  const { button, radio, field, text, confirm } = controlsOf(page);
  await artists.apply(call.id, kabir);
  await artists.apply(call.id, asha);
  await page.goto(`/applications?callId=${call.id}`);
  const rows = button(/^(Asha Rao|Kabir Shah), /);
  await expect(rows).toHaveText([/Asha Rao.*11\.1 km/, /Kabir Shah.*0\.0 km/]);
  await button('Sort by: Newest').click();
  await radio('Distance').click();
  await expect(rows).toHaveText([/Kabir Shah/, /Asha Rao/]);

  await swipe(page, button(/^Kabir Shah, /), -140);
  await expect(button(/^Kabir Shah.*rejected$/)).toBeVisible();
  await button('Undo').click();
  await expect(button(/^Kabir Shah.*viewed$/)).toBeVisible();
  await swipe(page, button(/^Kabir Shah, /), 40);
  await swipe(page, button(/^Asha Rao, /), 140);
  await expect(text('Asha Rao shortlisted')).toBeVisible();
  await expect(page).toHaveURL(/\/applications\?/);

  await page.goto(`/projects/${call.projectId}`);
  await button(/^Shortlist/).click();
  await expect(rows).toHaveText([/Asha Rao/]);
  await expect(page.getByRole('list', { name: 'Roles of Asha Rao' })).toContainText('Lead actor');
  await button('Edit note and roles for Asha Rao').click();
  await field('Private note').fill('Reads younger on camera');
  await button('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text('Reads younger on camera')).toBeVisible();
  await button('Remove Asha Rao').click();
  await confirm('Remove');
  await expect(text('Nobody shortlisted yet')).toBeVisible();
  expect(await listed('/shortlist')).toEqual([]);
});

test('check 7: a second invite to the same call is refused', async ({ page, api }) => {
  const { asha, listed } = await startCasting(page, api);
  const { button, field, text, alert } = controlsOf(page);
  await page.goto(`/artists/${asha}`);
  await button('Invite to audition').click();
  await expect(field('Message')).toHaveValue(/^Hi Asha Rao.*Lead actor/);
  await button('Propose a slot').click();
  await field('Place').fill('Studio 4');
  await expectAccessible(page);
  await button('Send invite').click();
  await expect(text('sent').first()).toBeVisible();

  await button('Invite to audition').click();
  await field('Message').fill('Once more');
  await button('Send invite').click();
  await expect(alert(/already has an open invite/)).toBeVisible();
  await expect(field('Message')).toHaveValue('Once more');
  expect(await listed('/invites')).toMatchObject([{ slot: { place: 'Studio 4' } }]);
});

test('check 8: an acceptance in the database pushes, and opens the invite', async ({
  page,
  api,
}) => {
  const { recruiter, call, asha, kabir, artists } = await startCasting(page, api);
  const { button, text } = controlsOf(page);
  const invite = await inviteArtist(recruiter, call.id, asha);
  await openLive(page, '/notifications');
  const acceptance = `update invites set status = 'accepted' where id = '${invite.id}'`;
  const { databaseUrl } = api.context.settings;
  // The embedded database has only the API's own connection.
  await (databaseUrl ? runSql(databaseUrl, acceptance) : api.db.execute(acceptance));
  await button(/^Open: Asha Rao accepted/).click();
  await expect(page).toHaveURL(`/invites/${invite.id}`);
  await expect(text('accepted')).toBeVisible();
  await button('Back').click();
  await recruiter.delete(`/invites/${invite.id}`);
  await button(/^Asha Rao accepted/).click();
  await expect(text('This invite was removed')).toBeVisible();
  expect((await recruiter.get('/me')).body.pushTokens).toHaveLength(1);

  await page.context().setOffline(true);
  await expect(text('Offline')).toBeVisible();
  await artists.apply(call.id, kabir);
  await page.context().setOffline(false);
  await expect(button(/^Open: Kabir Shah applied/)).toBeVisible();
  await page.goBack();
  await expect(button(/^Unread: Kabir Shah applied/)).toBeVisible();
});

test('check 9: offline, earlier results show and sending is disabled', async ({ page, api }) => {
  const { listed } = await startCasting(page, api);
  const { button, field, text, alert } = controlsOf(page);
  await api.addArtists({ stageName: 'Zoya Qureshi' });
  await page.goto('/talent?q=zoya');
  await expect(text('Zoya Qureshi')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Zoya Qureshi');

  // Starts again from the device's copy: the page loads, but the API is out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(text('Zoya Qureshi')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text('Offline')).toBeVisible();
  await button(/^Zoya Qureshi/).click();
  await button('Message').click();
  await field('Message').fill('Are you free on Friday?');
  await expect(button('Send message')).toBeDisabled();
  await button('Send message').click({ force: true });
  await expect(alert(/offline/)).toBeVisible();

  await page.unroute('**/api/**');
  await page.context().setOffline(false);
  await button('Send message').click();
  await expect(alert('Message sent')).toBeVisible();
  expect(await listed('/messages')).toMatchObject([{ body: 'Are you free on Friday?' }]);
});

test('check 10: a slot in the past is rejected, and an overlap only warns', async ({
  page,
  api,
}) => {
  const { recruiter, call, asha, kabir, listed } = await startCasting(page, api);
  const { button, field, text, alert, confirm } = controlsOf(page);
  const day = hoursFromNow(72).slice(0, 10);
  await proposeSlot(recruiter, call.id, kabir, { start: `${day}T15:00:00+05:30` });
  await recruiter.post('/shortlist', { projectId: call.projectId, artistId: asha });
  await page.goto('/schedule');
  await button('New slot').click();
  await button(/^Asha Rao/).click();
  await field('Start').fill('2020-05-04T10:00');
  await button('Propose slot').click();
  await expect(alert('A slot must start in the future.')).toBeVisible();
  expect(await listed('/slots')).toHaveLength(1);

  await field('Start').fill(`${day}T15:15`);
  await expect(alert(/Overlaps with Kabir Shah \(3:00 PM – 3:30 PM\)/)).toBeVisible();
  await button('Propose slot').click();
  await button(/^Asha Rao, 3:15 PM – 3:45 PM.*proposed$/).click();
  await button('Cancel slot').click();
  await confirm('Cancel slot');
  await expect(text('cancelled')).toBeVisible();
});

test('check 11: a project is deleted only once its call is closed', async ({ page, api }) => {
  const { listed } = await startCasting(page, api);
  const { button, text, alert, confirm } = controlsOf(page);
  const deleteProject = async () => {
    await button('Project options').click();
    await button('Delete project').click();
    await confirm('Delete project');
  };
  await page.goto('/projects');
  await button(/^Monsoon Letters/).click();
  await deleteProject();
  await expect(alert(/published call/)).toBeVisible();
  await button('Dismiss').click();
  expect(await listed('/projects')).toHaveLength(1);

  await button(/^Lead actor/).click();
  await button('Close call').click();
  await confirm('Close call');
  await expect(text('closed')).toBeVisible();
  await button('Dismiss').click();
  await button('Back').click();
  await deleteProject();
  await expect(text('No projects yet')).toBeVisible();
  expect(await listed('/projects')).toEqual([]);
});

test('calls, invites and projects can be changed afterwards', async ({ page, api }) => {
  const { recruiter, call, asha, listed } = await startCasting(page, api);
  const { button, field, confirm } = controlsOf(page);
  const invite = await inviteArtist(recruiter, call.id, asha);
  await page.goto(`/invites/${invite.id}`);
  await button('Cancel invite').click();
  await confirm('Cancel invite');
  await expect.poll(() => listed('/invites')).toMatchObject([{ status: 'cancelled' }]);

  await page.goto(`/calls/${call.id}`);
  await button('Edit call').click();
  await field('Title').fill('Second lead');
  await button('Save changes').click();
  await expect
    .poll(() => listed('/calls'))
    .toMatchObject([{ title: 'Second lead', status: 'published' }]);
  await button('Close call').click();
  await confirm('Close call');
  await button('Delete call').click();
  await confirm('Delete call');
  await expect.poll(() => listed('/calls')).toEqual([]);

  await page.goto(`/projects/${call.projectId}`);
  await button('Project options').click();
  await button('Edit project').click();
  await field('Title').fill('Winter Letters');
  await button('Save changes').click();
  for (const [action, status] of [
    ['Archive project', 'archived'],
    ['Restore project', 'active'],
  ]) {
    await button('Project options').click();
    await button(action).click();
    await expect
      .poll(() => listed('/projects'))
      .toMatchObject([{ title: 'Winter Letters', status }]);
  }
});

test.describe('on a New York device', () => {
  test.use({ timezoneId: 'America/New_York' });
  test.afterEach(({ api }) => api.setTime());

  test('10:00 is another instant after the clocks change', async ({ page, api }) => {
    const now = '2027-03-01T12:00:00Z';
    await api.setTime(now);
    await page.clock.install({ time: now });
    const { asha, artists, listed } = await startCasting(page, api, { deadline: '2027-04-01' });
    const { button, field, text } = controlsOf(page);
    await page.goto(`/artists/${asha}`);
    await button('Schedule').click();
    await field('Start').fill('2027-03-13T10:00');
    await button('Propose slot').click();
    await expect(text('Slot proposed for Sat 13 Mar, 10:00 AM')).toBeVisible();
    const [slot] = await listed('/slots');
    expect(slot.start).toBe('2027-03-13T15:00:00.000Z');

    await artists.answerSlot(slot.id, 'confirmed');
    await page.goto(`/slots/${slot.id}`);
    await expect(text('confirmed')).toBeVisible();
    await button('Reschedule').click();
    await field('Start').fill('2027-03-14T10:00');
    await button('Save new time').click();
    await expect(text('proposed')).toBeVisible();
    await expect(text('10:00 AM – 10:30 AM')).toBeVisible();
    expect(await listed('/slots')).toMatchObject([{ start: '2027-03-14T14:00:00.000Z' }]);
  });
});

test('a reply arrives live, and Retry after a lost answer sends one message', async ({
  page,
  api,
}) => {
  const { recruiter, asha, artists, listed } = await startCasting(page, api);
  const { button, field, text } = controlsOf(page);
  const { threadId } = await messageArtist(recruiter, asha);
  await openLive(page, '/messages');
  await artists.reply(threadId, 'Which day?');
  await button(/^Asha Rao, Which day\?.*1 unread$/).click();
  await expect.poll(() => listed('/threads')).toMatchObject([{ unreadForRecruiter: 0 }]);

  await page.route(
    '**/api/messages',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await field('Message').fill('Friday at ten');
  await button('Send message').click();
  const retried = page.waitForResponse('**/api/messages');
  await button('Retry').click();
  await retried;
  await artists.reply(threadId, 'See you then');
  await expect(text('See you then')).toBeVisible();
  await expect(text('Friday at ten')).toHaveCount(1);
  const bodies = (await listed('/messages')).map(({ body }) => body);
  expect(bodies).toEqual(['See you then', 'Friday at ten', 'Which day?', 'Hello']);
});

test('every list and record is accessible at both widths', async ({ page, api }) => {
  const { recruiter, call, asha, kabir, artists } = await startCasting(page, api);
  const { button, text } = controlsOf(page);
  const { id } = await artists.apply(call.id, asha, 'I can start on Monday.');
  await recruiter.patch(`/applications/${id}`, { status: 'shortlisted' });
  await inviteArtist(recruiter, call.id, asha, { message: 'Join us' });
  await proposeSlot(recruiter, call.id, asha, { videoLink: 'meet.example/asha' });
  const { threadId } = await messageArtist(recruiter, asha);
  await artists.reply(threadId);
  const orphan = await artists.apply(call.id, kabir);
  await api.artistApp.delete(`/artist-app/artists/${kabir}`);

  const screens = {
    '/projects': 'Casting calls',
    '/calls?status=published': 'Openings',
    [`/applications?open=${id}`]: 'I can start on Monday.',
    [`/shortlist?projectId=${call.projectId}`]: 'Artist profile',
    '/invites?status=sent': 'Join us',
    '/schedule?when=upcoming': 'Join the video call',
    [`/messages?open=${threadId}`]: 'Hello',
  };
  for (const [path, inPane] of Object.entries(screens)) {
    await page.setViewportSize(WIDE);
    await page.goto(path);
    await expect(text(inPane)).toBeVisible();
    await expectAccessible(page);
    if (path.startsWith('/applications')) {
      await expect(button(/^Profile no longer available/)).toBeVisible();
      await expect(button('Shortlist this applicant')).toBeHidden();
    }
    await page.setViewportSize(PHONE);
    await expect(text(inPane)).toBeHidden();
    await expectAccessible(page);
  }
  await page.goto(`/applications/${orphan.id}`);
  await expect(text('Profile no longer available')).toBeVisible();
  await expect(button(/^(Invite|Message|Schedule)/)).toHaveCount(0);
});
