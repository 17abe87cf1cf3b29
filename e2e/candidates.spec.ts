import {
  addProject,
  draftCall,
  hoursFromNow,
  inviteArtist,
  proposeSlot,
  publishCall,
} from '../apps/api/src/testing/workflow';
import { controlsOf, openLive, startCasting, swipe } from './support/casting';
import { expect, expectAccessible, test } from './support/test';

test('an applicant is shortlisted from their profile, and a rejection asks first', async ({
  page,
  api,
}) => {
  const { recruiter, call, asha, artists, listed } = await startCasting(page, api);
  const { button, radio, text, alert, confirm } = controlsOf(page);
  const other = await publishCall(recruiter, { projectId: call.projectId, title: 'The uncle' });
  await artists.apply(call.id, asha);
  await page.goto(`/artists/${asha}?callId=${call.id}`);
  await button('Shortlist').click();
  await expect(button(/^Role.*Lead actor/)).toBeVisible();
  await button('Add to shortlist').click();
  await expect(alert('Asha Rao shortlisted')).toBeVisible();

  await recruiter.post('/shortlist', {
    projectId: call.projectId,
    artistId: asha,
    callId: other.id,
  });
  await inviteArtist(recruiter, call.id, asha);
  await artists.answerSlot((await proposeSlot(recruiter, call.id, asha)).id, 'confirmed');
  await page.goto(`/projects/${call.projectId}`);
  await button(/^Shortlist/).click();
  const roles = page.getByRole('list', { name: 'Roles of Asha Rao' }).getByRole('listitem');
  await expect(roles.filter({ hasText: 'Lead actor' })).toContainText('scheduled');
  await expect(roles.filter({ hasText: 'The uncle' })).toContainText('shortlisted');
  await expectAccessible(page);

  await button('Back').click();
  await button(/^Applications/).click();
  await swipe(page, button(/^Asha Rao.*shortlisted$/), -140);
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/the unanswered invite, the confirmed audition \(Tomorrow/);
  await confirm('Keep them');
  expect(await listed('/slots')).toMatchObject([{ status: 'confirmed' }]);
  await button('Reject Asha Rao').click();
  await confirm('Reject');
  await expect(alert('Asha Rao rejected')).toBeVisible();
  await expect(button('Undo')).toBeHidden();
  expect(await listed('/slots')).toMatchObject([{ status: 'cancelled' }]);
  expect(await listed('/invites')).toMatchObject([{ status: 'cancelled' }]);
  expect(await listed('/messages')).toMatchObject([{ body: expect.stringMatching(/cancelled/) }]);

  await button('Back').click();
  await button(/^Shortlist/).click();
  await radio('Lead actor').click();
  await expect(text('Nobody for this role yet')).toBeVisible();
});

test('a slot shows on its invite, is proposed again, and ends with a withdrawal', async ({
  page,
  api,
}) => {
  const { recruiter, call, asha, artists, listed } = await startCasting(page, api);
  const { button, field, text, alert } = controlsOf(page);
  const application = await artists.apply(call.id, asha);
  const invite = await inviteArtist(recruiter, call.id, asha);
  const slot = await proposeSlot(recruiter, call.id, asha);
  await openLive(page, `/invites/${invite.id}`);
  await expect(button(/^Tomorrow.*Audition/)).toContainText('proposed');
  await button('Schedule Asha Rao').click();
  await expect(alert('Asha Rao already has a slot for this role')).toBeVisible();

  await openLive(page, '/needs-you');
  await artists.answerSlot(slot.id, 'declined');
  await button('New time: Asha Rao').click();
  await button('Save new time').click();
  await expect(alert(/^Slot proposed for Tomorrow/)).toBeVisible();
  await expect(button('New time: Asha Rao')).toBeHidden();
  expect(await listed('/slots')).toMatchObject([{ status: 'proposed', start: slot.start }]);

  await artists.answerSlot(slot.id, 'confirmed');
  await page.goto(`/slots/${slot.id}`);
  for (const [moves, hours] of [48, 72].entries()) {
    await button('Reschedule').click();
    await field('Start').fill(hoursFromNow(hours).slice(0, 16));
    await button('Save new time').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await listed('/messages')).toHaveLength(moves + 1);
  }

  await openLive(page, `/pipeline?callId=${call.id}`);
  await expect(button(/^Asha Rao.*scheduled/)).toBeVisible();
  await artists.withdraw(application.id);
  await expect(button(/^Asha Rao.*declined/)).toBeVisible();
  expect(await listed('/slots')).toMatchObject([{ status: 'cancelled' }]);

  const draft = await draftCall(recruiter);
  await page.goto(`/artists/${asha}?callId=${draft.id}`);
  await button('Schedule').click();
  await button('Propose slot').click();
  await expect(text('This call is not published yet.')).toBeVisible();
  expect(await listed('/slots')).toHaveLength(1);
});

test('a selection holds only listed rows, and passes over those who are out', async ({
  page,
  api,
}) => {
  const { recruiter, call, asha, kabir, artists, listed } = await startCasting(page, api);
  const { button, radio, text, alert } = controlsOf(page);
  const [mira, zoya] = await api.addArtists({ stageName: 'Mira Sen' }, { stageName: 'Zoya Khan' });
  const other = await publishCall(recruiter, { title: 'The uncle' });
  await artists.apply(other.id, asha);
  for (const id of [asha, kabir]) await artists.apply(call.id, id);
  await artists.withdraw((await artists.apply(call.id, mira)).id);
  const { id } = await artists.apply(call.id, zoya);
  await recruiter.patch(`/applications/${id}`, { status: 'rejected' });

  await page.goto(`/pipeline?callId=${other.id}`);
  await page.getByRole('checkbox', { name: 'Select Asha Rao' }).click();
  await expect(text('1 selected')).toBeVisible();
  await button('Call: The uncle').click();
  await radio(/^Lead actor/).click();
  await expect(button(/^Zoya Khan/)).toBeVisible();
  await expect(page.getByRole('toolbar')).toBeHidden();

  await button('Select all 4').click();
  const leftOut = alert(/^Left out: (Zoya Khan and Mira Sen|Mira Sen and Zoya Khan)/);
  await button('More selected').click();
  await button('Book an audition day').click();
  await expect(leftOut).toBeVisible();
  await expect(button('Propose 2 slots')).toBeVisible();
  await button('Close').click();
  await button('Invite selected').click();
  await expect(leftOut).toBeVisible();
  await button('Send 2 invites').click();
  await expect(alert('2 invited')).toBeVisible();
  const invited = (await listed('/invites')).map(({ artistId }) => artistId);
  expect(invited.sort()).toEqual([asha, kabir].sort());
});

test('search says which role a badge is about, and a message counts as contact', async ({
  page,
  api,
}) => {
  const { recruiter, call } = await startCasting(page, api);
  const { button, field } = controlsOf(page);
  const [ila] = await api.addArtists({ stageName: 'Ila Quill' }, { stageName: 'Noor Quill' });
  const other = await publishCall(recruiter, { title: 'The uncle' });
  await inviteArtist(recruiter, other.id, ila);
  await page.goto(`/talent?q=quill&callId=${call.id}&notContactedFor=${call.id}`);
  await expect(button(/^Ila Quill.*invited for The uncle/)).toContainText('The uncle');

  await button(/^Noor Quill/).click();
  await button('Message').click();
  await field('Message').fill('Are you free in March?');
  await button('Send message').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button('Back').click();
  await expect(button(/^Ila Quill/)).toBeVisible();
  await expect(button(/^Noor Quill/)).toBeHidden();
});

test('Needs you counts whom its list shows, and an archived project leaves it', async ({
  page,
  api,
}) => {
  const closing = { deadline: hoursFromNow(36).slice(0, 10), openings: 3 };
  const { recruiter, call, asha, kabir, artists } = await startCasting(page, api, closing);
  const { button, text, alert } = controlsOf(page);
  const [mira] = await api.addArtists({ stageName: 'Mira Sen' });
  const { id } = await artists.apply(call.id, kabir);
  await recruiter.patch(`/applications/${id}`, { status: 'shortlisted' });
  await artists.withdraw(id);
  await proposeSlot(recruiter, call.id, asha);
  await artists.apply(call.id, mira);
  await openLive(page, '/dashboard');
  await button(/1 in the running for 3 openings/).click();
  await expect(button(/· Lead actor ·/)).toHaveText([/Asha Rao/]);
  await button('Back').click();

  await recruiter.patch(`/calls/${call.id}`, { status: 'closed' });
  await expect(button('Open calls, 0')).toBeVisible();
  await expect(button('New applications, 1')).toBeVisible();
  await expect(button('Review: Lead actor')).toBeVisible();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await button(/^Monsoon Letters/).click();
  await button('Project options').click();
  await button('Archive project').click();
  await expect(alert('Project archived')).toBeVisible();
  await button('Back').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(button('New applications, 0')).toBeVisible();
  await expect(button('Review: Lead actor')).toBeHidden();

  const draft = await addProject(recruiter, 'Night Ferry');
  await draftCall(recruiter, { projectId: draft.id });
  await recruiter.patch(`/projects/${draft.id}`, { status: 'archived' });
  await page.goto(`/projects/${draft.id}`);
  await button('Project options').click();
  await button('Restore project').click();
  await expect(text('draft')).toHaveCount(2);
});
