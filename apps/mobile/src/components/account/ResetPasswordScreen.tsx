import { resetConfirmInput, resetInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/form';
import { requestResetCode, resetPassword } from '@/hooks/useAccount';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/toast';
import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './credential-fields';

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
    onSuccess: () =>
      toast('Password changed. Your other devices are signed out.', { tone: 'success' }),
  });
  const resend = useWrite(requestResetCode, {
    onSuccess: () => toast('Check your e-mail. Up to three codes are sent in an hour.'),
  });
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
