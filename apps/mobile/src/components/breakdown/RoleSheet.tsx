import { roleInput, type RoleInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { CallFields } from '@/components/calls/CallFields';
import { Button } from '@/components/ui/Button';
import { FormProblems } from '@/components/ui/FormProblems';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  role: RoleInput;
  onDone: (role: RoleInput) => void;
  onClose: () => void;
}

export function RoleSheet({ role, onDone, onClose }: Props) {
  const form = useForm<RoleInput>({ resolver: zodResolver(roleInput), defaultValues: role });
  return (
    <Sheet
      tall
      side
      title="Correct the role"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormProblems control={form.control} />
          <Button label="Done" onPress={() => form.handleSubmit(onDone)()} />
        </>
      }
    >
      <CallFields form={form} />
    </Sheet>
  );
}
