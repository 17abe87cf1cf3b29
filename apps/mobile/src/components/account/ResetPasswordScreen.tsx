import { resetConfirmInput, resetInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form';
import { requestResetCode, resetPassword } from '@/hooks/useAccount';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/navigation';
import { forgetReset, pendingReset } from '@/stores/pending-reset';
import { toast } from '@/stores/toast';
import { AuthLayout } from './AuthLayout';
import { announceNewPassword, CodeField, EmailField, PasswordField } from './credential-fields';

function RequestCode({ onSent }: { onSent: (email: string) => void }) {
  const form = useForm({ resolver: zodResolver(resetInput), defaultValues: { email: '' } });
  const { submit, pending } = useFormWrite(requestResetCode, {
    form,
    toInput: ({ email }) => email,
    onSuccess: (_, email) => onSent(email),
  });
  return (
    <>
      <EmailField control={form.control} name="email" onSubmitEditing={submit} />
      <FormError control={form.control} />
      <Button label="Send code" loading={pending} onPress={submit} />
      <Button
        label="I already have a code"
        variant="secondary"
        onPress={form.handleSubmit(({ email }) => onSent(email))}
      />
    </>
  );
}

function ChoosePassword({ email }: { email: string }) {
  const form = useForm({
    resolver: zodResolver(resetConfirmInput),
    defaultValues: { email, code: '', password: '' },
  });
  const { control } = form;
  const { submit, pending } = useFormWrite(resetPassword, {
    form,
    toInput: (values) => values,
    onSuccess: announceNewPassword,
  });
  const resend = useWrite(requestResetCode, {
    onSuccess: () => toast('Check your e-mail. Up to three codes are sent in an hour.'),
  });
  return (
    <>
      <CodeField control={control} name="code" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Change password" loading={pending} onPress={submit} />
      <Button
        label="Send a new code"
        variant="secondary"
        loading={resend.pending}
        onPress={() => resend.run(email)}
      />
    </>
  );
}

export function ResetPasswordScreen() {
  const [email, setEmail] = useState(pendingReset);
  function startAgain() {
    void forgetReset();
    setEmail(undefined);
  }
  return (
    <AuthLayout
      eyebrow="Reset password"
      title={email ? 'Check your e-mail.' : 'Locked out?'}
      intro={
        email
          ? `If ${email} has an account, an eight-digit code is on its way. It works for 30 minutes.`
          : 'We’ll e-mail you a code for choosing a new password.'
      }
    >
      {email ? <ChoosePassword email={email} /> : <RequestCode onSent={setEmail} />}
      {email ? <Button label="Use another address" variant="ghost" onPress={startAgain} /> : null}
      <Button label="Back to sign in" variant="ghost" onPress={() => goBack('/sign-in')} />
    </AuthLayout>
  );
}
