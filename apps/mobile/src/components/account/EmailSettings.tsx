import { confirmInput, type Me } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/ui/form';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { confirmEmail, resendConfirmation, saveMailDigest } from '@/hooks/useAccount';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/stores/toast';
import { colors } from '@/theme';
import { CodeField } from './credential-fields';
import { SettingsGroup } from './SettingsGroup';

function ConfirmSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(confirmInput), defaultValues: { code: '' } });
  const { submit, pending } = useFormWrite(confirmEmail, {
    form,
    toInput: ({ code }) => code,
    onSuccess() {
      toast('Your address is confirmed.', { tone: 'success' });
      onClose();
    },
  });
  const resend = useWrite(resendConfirmation, {
    onSuccess: () => toast('A new code is on its way. It works for 24 hours.'),
  });
  return (
    <Sheet
      title="Confirm your e-mail address"
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <WriteButton label="Confirm" loading={pending} onPress={submit} />
          <WriteButton
            label="Send a new code"
            variant="ghost"
            loading={resend.pending}
            onPress={() => resend.run()}
          />
        </>
      }
    >
      <Text className="text-muted">{`Enter the code that was sent to ${email}, or ask for a new one.`}</Text>
      <CodeField control={form.control} name="code" onSubmitEditing={submit} />
    </Sheet>
  );
}

function DigestToggle({ saved }: { saved: boolean }) {
  const save = useWrite(saveMailDigest);
  return (
    <SwitchRow
      label="E-mail digest"
      detail="Alerts left unread for ten minutes, at most once an hour"
      value={save.pending ? save.input === true : saved}
      onChange={save.run}
    />
  );
}

export function EmailSettings({ me: { email, emailConfirmed, mailDigest } }: { me: Me }) {
  const [confirming, setConfirming] = useState(false);
  if (emailConfirmed && !mailDigest.available) return null;
  const gain = mailDigest.available ? ', and get a digest of unread alerts' : '';
  return (
    <>
      {emailConfirmed ? (
        <SettingsGroup title="E-mail">
          <DigestToggle saved={mailDigest.enabled} />
        </SettingsGroup>
      ) : (
        <SettingsGroup
          title="E-mail"
          note={`Then you can browse and contact ten times as many artists a day${gain}.`}
        >
          <ListRow
            icon={MailCheck}
            label="Confirm your e-mail address"
            detail={email}
            trailing={<ChevronRight size={20} color={colors.muted} />}
            onPress={() => setConfirming(true)}
          />
        </SettingsGroup>
      )}
      {confirming && <ConfirmSheet email={email} onClose={() => setConfirming(false)} />}
    </>
  );
}
