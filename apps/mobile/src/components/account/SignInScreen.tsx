import { loginInput, registerInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useFocusEffect } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signIn } from '@/hooks/useAccount';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useHealth } from '@/hooks/useReference';
import { useWrite } from '@/hooks/useWrite';
import { pendingReset } from '@/stores/pending-reset';
import { useSession } from '@/stores/session';
import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './credential-fields';

const MODES = {
  login: {
    schema: loginInput,
    title: 'Find your cast.',
    action: 'Sign in',
    question: 'New here?',
    other: 'Register',
  },
  register: {
    schema: registerInput,
    title: 'Start casting.',
    action: 'Create account',
    question: 'Have an account?',
    other: 'Sign in',
  },
};

function DemoSignIn() {
  const demo = useHealth().data?.demo;
  const enter = useWrite(signIn);
  if (!demo) return null;
  return (
    <Button
      label="Explore the demo"
      variant="secondary"
      icon={Sparkles}
      loading={enter.pending}
      onPress={() => enter.run({ ...demo, route: 'login' })}
    />
  );
}

const openReset = () => router.push('/reset-password');

/** Why they are here: a reset that is under way, or a session that ended. */
function Arrival() {
  const notice = useSession((session) => session.notice);
  const [resetting, setResetting] = useState(pendingReset);
  useFocusEffect(useCallback(() => setResetting(pendingReset()), []));
  if (!resetting) return notice ? <Notice message={notice} /> : null;
  return (
    <Notice
      tone="info"
      message="You asked for a reset code."
      action={<Button label="Enter code" variant="ghost" size="sm" onPress={openReset} />}
    />
  );
}

export function SignInScreen() {
  const [route, setRoute] = useState<keyof typeof MODES>('login');
  const mode = MODES[route];
  const form = useForm({
    resolver: zodResolver(mode.schema),
    defaultValues: { email: '', password: '' },
  });
  const { control } = form;
  const { submit, pending } = useFormWrite(signIn, {
    form,
    toInput: (credentials) => ({ ...credentials, route }),
  });
  const switchMode = () => {
    form.clearErrors();
    setRoute(route === 'login' ? 'register' : 'login');
  };
  return (
    <AuthLayout
      eyebrow="For casting recruiters"
      title={mode.title}
      intro="Search artists, post calls and run your auditions from one place."
    >
      <Arrival />
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={route === 'register'}
        onSubmitEditing={submit}
      />
      {route === 'login' && (
        <Button
          label="Forgot password?"
          variant="ghost"
          size="sm"
          className="-my-3 -mr-3 self-end"
          onPress={openReset}
        />
      )}
      <FormError control={control} />
      <Button label={mode.action} loading={pending} onPress={submit} />
      <DemoSignIn />
      <View className="flex-row flex-wrap items-center justify-center">
        <Text className="text-muted">{mode.question}</Text>
        <Button label={mode.other} variant="ghost" className="px-2" onPress={switchMode} />
      </View>
    </AuthLayout>
  );
}
