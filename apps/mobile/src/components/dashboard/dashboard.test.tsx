import { screen } from '@testing-library/react-native';
import { anArtist, artistApp, openApp, signUp, tap } from '@/testing/app';
import { artistActions, publishCall } from '../../../../api/src/testing/workflow';

test('a new account is asked to create its first project', async () => {
  await openApp('/dashboard', await signUp());
  expect(
    await screen.findByRole('button', { name: 'Create your first project' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open calls, 0' })).toBeOnTheScreen();
});

test('a funnel’s figure opens its people, who can be booked for an audition day', async () => {
  const me = await signUp();
  const call = await publishCall(me);
  const artists = [anArtist(), anArtist({ stageName: 'Mira Sen' })];
  await artistApp.put('/artist-app/artists', { artists });
  for (const { id } of artists) await artistActions(artistApp).apply(call.id, id);

  await openApp('/dashboard', me);
  await tap('Applied, 2: Lead actor');
  await tap('Select all 2');
  await tap('More selected');
  await tap('Book an audition day');
  await screen.findByText('10:25 AM');
  await tap('Propose 2 slots');
  await screen.findByText('2 scheduled');
  expect(await screen.findByRole('radio', { name: 'Auditions, 2' })).toBeOnTheScreen();
});
