import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { useSession } from '@/stores/session';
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

async function signInAs({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
  await screen.findByRole('tab', { name: 'Dashboard' });
}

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

test('a forced sign-out says why, and the next person starts at the dashboard', async () => {
  const [first, next] = [await signUp(), await signUp()];
  await openApp('/settings', first);
  await screen.findByText('Marigold Casting');
  const { body } = await first.post('/auth/login', first);
  await first.delete('/me/other-sessions', undefined, { authorization: `Bearer ${body.token}` });
  await screen.findByText('You were signed out from another device.');
  expect(storedToken()).toBeNull();

  await signInAs(next);
  expect(screen.queryByText('Push notifications')).toBeNull();
});

test('a session left offline is ended once the device is back, and spares the next one', async () => {
  const [first, next] = [await signUp(), await signUp()];
  await openApp('/settings', first);
  await screen.findByText('Marigold Casting');
  setOnline(false);
  await tap('Sign out');
  await screen.findByLabelText('E-mail');
  expect((await first.get('/me')).status).toBe(200);

  screen.unmount();
  await openApp('/settings', next);
  await waitFor(async () => expect((await first.get('/me')).status).toBe(401));
  await waitFor(() => expect(SecureStore.getItem('callboard.signed-out')).toBeNull());
  expect(storedToken()).toBe(next.token);
});

describe('a keychain that throws', () => {
  const fail = () => {
    throw new Error('The keychain is locked.');
  };
  afterEach(() => jest.restoreAllMocks());

  function tokenAtLaunch() {
    let token;
    jest.isolateModules(() => {
      token = jest.requireActual('@/stores/session').useSession.getState().token;
    });
    return token;
  }

  test('on reading starts the app signed out, and loses nothing', async () => {
    await SecureStore.setItemAsync('callboard.token', 'kept');
    jest.spyOn(jest.requireMock('expo-secure-store'), 'getItem').mockImplementationOnce(fail);
    expect([tokenAtLaunch(), tokenAtLaunch()]).toEqual([null, 'kept']);
  });

  test('on writing still signs in, and says that it will ask again', async () => {
    await openApp('/sign-in');
    jest.spyOn(SecureStore, 'setItemAsync').mockImplementation(async () => fail());
    await signInAs(await signUp());
    await screen.findByText(/couldn’t save your sign-in/);
  });

  test('on deleting does not sign the last person back in', async () => {
    await openApp('/settings', await signUp());
    await screen.findByText('Marigold Casting');
    jest.spyOn(SecureStore, 'deleteItemAsync').mockImplementation(async () => fail());
    setOnline(false);
    await tap('Sign out');
    expect([useSession.getState().token, tokenAtLaunch()]).toEqual([null, null]);
  });
});

test('a form left open saves only what was edited in it', async () => {
  const recruiter = await signUp();
  await openApp('/business-profile', recruiter);
  await type('Short bio (optional)', 'Features and series.');
  const moved = {
    city: 'Pune',
    geo: { lat: 18.52, lng: 73.86 },
    website: 'https://marigold.example',
  };
  await recruiter.patch('/me/profile', moved);
  await tap('Save profile');
  await screen.findByText('Profile saved.');
  expect((await recruiter.get('/me')).body.profile).toMatchObject({
    ...moved,
    bio: 'Features and series.',
  });
});

test('the password is changed in Settings, and a wrong current one is named', async () => {
  const recruiter = await signUp();
  await openApp('/settings', recruiter);
  await tap('Change password');
  await type('Current password', 'a guess');
  await type('New password', 'a better one');
  await tap('Save password');
  await screen.findByText('This is not your current password.');
  await type('Current password', recruiter.password);
  await tap('Save password');
  await screen.findByText(/^Password changed/);
  const signIn = await recruiter.post('/auth/login', {
    email: recruiter.email,
    password: 'a better one',
  });
  expect(signIn.status).toBe(200);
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
