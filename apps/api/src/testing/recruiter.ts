import { randomUUID } from 'node:crypto';
import { apiClient } from './client';
import { PASSWORD, PROFILE } from './fixtures';

/** Registers a recruiter, with a complete business profile unless told otherwise. */
export async function signUpAt(
  baseUrl: string,
  { profile = true, email = `${randomUUID()}@example.com` } = {},
) {
  const { body } = await apiClient(baseUrl).post('/auth/register', { email, password: PASSWORD });
  const token: string = body.token;
  const client = apiClient(baseUrl, token);
  if (profile) await client.put('/me/profile', PROFILE);
  const id: string = (await client.get('/me')).body.id;
  return { ...client, id, email, password: PASSWORD, token };
}
