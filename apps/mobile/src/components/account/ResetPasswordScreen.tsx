import { resetConfirmInput, resetInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/form';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/navigation';
import { requestResetCode, resetPassword } from '@/services/account';
import { toast } from '@/stores/toast';
import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './credential-fields';

function RequestCode({ onSent }: { onSent: (email: string) => void }) {
  const form = useForm({ resolver: zodResolver(resetInput), defaultValues: { email: '' } });
  const request = useWrite({
    form,
    send: requestResetCode,
    onSuccess: (_, email) => onSent(email),
  });
  const submit = form.handleSubmit(({ email }) => request.run(email));
  return (
    <>
      <EmailField control={form.control} name="email" onSubmitEditing={submit} />
      <FormError control={form.control} />
      <Button label="Send code" loading={request.pending} onPress={submit} />
    </>
  );
}

function ChoosePassword({ email }: { email: string }) {
  const form = useForm({
    resolver: zodResolver(resetConfirmInput),
    defaultValues: { email, code: '', password: '' },
  });
  const { control } = form;
  const reset = useWrite({
    form,
    send: resetPassword,
    onSuccess: () =>
      toast('Password changed. Your other devices are signed out.', { tone: 'success' }),
  });
  const resend = useWrite({
    send: requestResetCode,
    onSuccess: () => toast('Check your e-mail. Up to three codes are sent in an hour.'),
  });
  const submit = form.handleSubmit((input) => reset.run(input));
  return (
    <>
      <FormText
        control={control}
        name="code"
        label="Code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Change password" loading={reset.pending} onPress={submit} />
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
  const [email, setEmail] = useState<string>();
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
      <Button label="Back to sign in" variant="ghost" onPress={() => goBack('/sign-in')} />
    </AuthLayout>
  );
}
