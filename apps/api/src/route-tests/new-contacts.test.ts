import { expect, test } from 'vitest';
import { sharedSettings } from '../db/schema';
import { apiWithOperations } from './operations';
import { requestFor, send } from './requests';
import { openStudio } from './studio';

const { api, operations } = await apiWithOperations();

// A new kind of record that reaches artists fails here until it takes `count_approaches`.
test('with no new contacts left, no route reaches an artist', async () => {
  const studio = await openStudio(api);
  await api.db.update(sharedSettings).set({ value: 0 });
  const refused = new Set();
  for (const operation of operations) {
    if (
      operation.access !== 'recruiter' ||
      !/artistIds?/.test(JSON.stringify(operation.body ?? {}))
    )
      continue;
    for (const fill of ['required', 'all']) {
      const request = requestFor(operation, studio, fill);
      const { text } = await send(api, operation, request, studio.recruiter.token);
      if (text.includes('"new_contacts"')) refused.add(operation.path);
    }
  }
  expect([...refused]).toEqual(
    expect.arrayContaining([
      '/invites',
      '/invites/bulk',
      '/requests/bulk',
      '/slots',
      '/audition-days',
      '/messages',
      '/messages/bulk',
    ]),
  );
  const inbox = await api.artistApp.get(`/artist-app/artists/${studio.newArtistId}/inbox`);
  expect(inbox.status).toBe(200);
  expect(Object.values(inbox.body).filter(Array.isArray).flat()).toEqual([]);
});
