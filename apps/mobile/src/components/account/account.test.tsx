import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { answerNextAlert, openApp, setOnline, signUp, tap, type } from '@/testing/app';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 18.53, longitude: 73.85 } }),
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

const storedToken = () => SecureStore.getItem('callboard.token');

test('a wrong password is shown inline, and the right one is kept in the keychain', async () => {
  const { email, password } = await signUp();
  await openApp('/settings');
  await type('E-mail', email);
  await type('Password', 'not my password');
  await tap('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The e-mail address or password is wrong.',
  );
  expect(storedToken()).toBeNull();

  await type('Password', password);
  await tap('Sign in');
  await screen.findByRole('button', { name: 'Account menu' });
  expect(storedToken()).toEqual(expect.any(String));
});

test('a session that the API has ended returns to sign-in', async () => {
  const recruiter = await signUp();
  await recruiter.post('/auth/logout');
  await openApp('/settings', recruiter);
  await screen.findByLabelText('E-mail');
  expect(storedToken()).toBeNull();
});

test('with location and photos denied, a typed city completes a profile without a logo', async () => {
  const recruiter = await signUp({ profile: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp('/business-profile', recruiter);
  await type('Company name', 'Lantern Films');
  await type('Your role', 'Producer');
  await tap('Production', 'radio');

  await tap('Choose logo');
  await screen.findByText(/can’t see your photos/);
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();

  await tap(/^City/);
  await tap('Use my location');
  await screen.findByText(/Type a city instead/);
  await type('Search cities', 'bombay');
  await tap(/^Mumbai/);
  await tap('Save profile');

  await screen.findByText('Profile saved.');
  expect((await recruiter.get('/me')).body.profile).toMatchObject({
    city: 'Mumbai',
    logoPath: null,
    complete: true,
  });
});

test('the device’s location takes the name of the nearest city', async () => {
  const recruiter = await signUp();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await openApp('/business-profile', recruiter);
  await tap(/^City/);
  await tap('Use my location');
  await screen.findByRole('button', { name: 'City: Pune' });
  await tap('Save profile');

  await screen.findByText('Profile saved.');
  expect((await recruiter.get('/me')).body.profile).toMatchObject({
    city: 'Pune',
    geo: { lat: 18.53, lng: 73.85 },
  });
});

test('deleting the account needs a connection and a confirmation', async () => {
  const recruiter = await signUp();
  await openApp('/settings', recruiter);
  await screen.findByText('Marigold Casting');
  setOnline(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();

  setOnline(true);
  answerNextAlert('Cancel');
  await tap('Delete account');
  expect((await recruiter.get('/me')).status).toBe(200);

  answerNextAlert('Delete for good');
  await tap('Delete account');
  await waitFor(() => expect(storedToken()).toBeNull());
  expect((await recruiter.get('/me')).status).toBe(401);
});
