import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { anArtist, artistApp, openApp, setOnline, signUp, tap, type } from '@/testing/app';

jest.mock('expo-location', () => ({ Accuracy: {}, requestForegroundPermissionsAsync: jest.fn() }));

// Each platform's run shares one API, so each looks only for a skill of its own making.
const skill = `juggling${Math.random().toString(36).slice(2)}`;
const ravi = anArtist({ stageName: 'Ravi Menon', gender: 'male', heightCm: 183, skills: [skill] });
const leela = anArtist({ stageName: 'Leela Nair', heightCm: 160, skills: [skill] });
// The other platform's namesakes lack only that skill, and so are near misses.
const labelOf = (name: string) => new RegExp(`^${name}, age(?!.*, No )`);
const card = (name: string) => screen.queryByRole('button', { name: labelOf(name) });

let recruiter;
beforeAll(() => artistApp.put('/artist-app/artists', { artists: [ravi, leela] }));
// A new account each time, so that no test finds another's searches on the device.
beforeEach(async () => {
  recruiter = await signUp();
});

test('the filter sheet takes a height in feet and a screen reader’s slider steps', async () => {
  await openApp(`/talent?skills=${skill}`, recruiter);
  await screen.findByText('2 artists');
  await tap('Filters, 1 active');
  await type('Minimum height', '5 ft 10');
  fireEvent(screen.getByRole('slider', { name: 'Lowest height' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await tap('Show 1 artist');
  await screen.findByRole('button', { name: 'Remove 179+ cm (5′10″+)' });
  await screen.findByText('1 artist');
  expect(card('Ravi Menon')).toBeOnTheScreen();
  expect(card('Leela Nair')).toBeNull();
});

test('with location refused, a search near the device says to choose a city', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  await openApp(`/talent?skills=${skill}&from=me&radiusKm=50`, recruiter);
  await screen.findByText(/Location is off/);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
  // A finger that lands on a chip to scroll.
  fireEvent(screen.getByRole('button', { name: /^Remove Juggling/ }), 'pressIn');
  await tap('Choose a city');
  await type('Search cities', 'Mumbai');
  await tap(/^Mumbai, Maharashtra/);
  await screen.findByText('2 artists');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('offline, a search that was never loaded does not borrow the last one’s results', async () => {
  await openApp(`/talent?skills=${skill}&gender=male`, recruiter);
  await screen.findByText('1 artist');
  await setOnline(false);
  await tap('Remove Male');
  await screen.findByText('Not saved on this device');
  expect(card('Ravi Menon')).toBeNull();
});

test('an artist who left after the search reads as unavailable, with no contact', async () => {
  await openApp(`/talent?skills=${skill}`, recruiter);
  await screen.findByText('2 artists');
  await artistApp.delete(`/artist-app/artists/${leela.id}`);
  await tap(labelOf('Leela Nair'));
  await screen.findByText('Profile no longer available');
  expect(screen.queryByRole('button', { name: 'Invite to audition' })).toBeNull();
  await tap('Back');
  await screen.findByText('1 artist');
});
