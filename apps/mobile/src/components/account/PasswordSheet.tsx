import { passwordChangeInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { changePassword } from '@/hooks/useAccount';
import { useFormWrite } from '@/hooks/useFormWrite';
import { announceNewPassword, PasswordField } from './credential-fields';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(passwordChangeInput),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { control } = form;
  const { submit, pending } = useFormWrite(changePassword, {
    form,
    toInput: (values) => values,
    onSuccess() {
      announceNewPassword();
      onClose();
    },
  });
  return (
    <Sheet
      title="Change password"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <WriteButton label="Save password" loading={pending} onPress={submit} />
        </>
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        isNew={false}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
