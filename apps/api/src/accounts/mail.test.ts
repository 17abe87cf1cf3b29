import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestApi } from '../testing/test-api';

test('with SMTP_URL set, the reset code is mailed to the recruiter', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then((mail) =>
        done(null, received.push({ to: envelope.rcptTo[0].address, mail })),
      );
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const api = await startTestApi({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  onTestFinished(api.close);

  const { email } = await api.signUp();
  await api.anonymous.post('/auth/reset', { email });
  await expect.poll(() => received).toMatchObject([{ to: email }]);
  const [, code] = /code is (\d{8})/.exec(received[0].mail);
  const confirmed = await api.anonymous.post('/auth/reset/confirm', {
    email,
    code,
    password: 'a new password',
  });
  expect(confirmed.status).toBe(200);
});
