import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormText, type Bound } from '@/components/ui/form';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/stores/toast';
import { colors } from '@/theme';

type Props<V extends FieldValues, O> = Bound<V, O> & { onSubmitEditing: () => void };

export function EmailField<V extends FieldValues, O>(props: Props<V, O>) {
  return (
    <FormText
      label="E-mail"
      icon={Mail}
      placeholder="you@company.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function CodeField<V extends FieldValues, O>(props: Props<V, O>) {
  return (
    <FormText
      label="Code"
      icon={KeyRound}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export const announceNewPassword = () =>
  toast('Password changed. Your other devices are signed out.', { tone: 'success' });

export function PasswordField<V extends FieldValues, O>({
  isNew,
  label = 'Password',
  ...props
}: Props<V, O> & { isNew: boolean; label?: string }) {
  const [visible, setVisible] = useState(false);
  return (
    <FormText
      label={label}
      icon={Lock}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={visible ? EyeOff : Eye}
          label={visible ? 'Hide characters' : 'Show characters'}
          color={colors.muted}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
