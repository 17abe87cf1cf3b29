import { loginInput, registerInput, type Credentials } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/Screen';
import { useWrite } from '@/hooks/useWrite';
import { signIn } from '@/services/account';

export function SignInScreen() {
  const [registering, setRegistering] = useState(false);
  const form = useForm({
    resolver: zodResolver(registering ? registerInput : loginInput),
    defaultValues: { email: '', password: '' },
  });
  const enter = useWrite({
    form,
    invalidates: [],
    send: (input: Credentials) => signIn(registering ? 'register' : 'login', input),
  });
  return (
    <Screen title="Callboard" width="form">
      <FormText control={form.control} name="email" label="E-mail" />
      <FormText control={form.control} name="password" label="Password" secureTextEntry />
      <FormError control={form.control} />
      <Button
        label={registering ? 'Create account' : 'Sign in'}
        loading={enter.pending}
        onPress={form.handleSubmit((input) => enter.run(input))}
      />
      <Button
        variant="ghost"
        label={registering ? 'I have an account' : 'Register'}
        onPress={() => setRegistering(!registering)}
      />
    </Screen>
  );
}
