import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { deleteAccount, signOut, signOutOthers } from '@/hooks/useAccount';
import { useWrite } from '@/hooks/useWrite';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { PasswordSheet } from './PasswordSheet';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings({ email }: { email?: string }) {
  const [changingPassword, setChangingPassword] = useState(false);
  const blocked = useWriteBlock();
  const others = useWrite(signOutOthers, {
    onSuccess: () => toast('Your other devices are signed out.', { tone: 'success' }),
  });
  const erase = useWrite(deleteAccount, {
    onSuccess: () => toast('Your account is deleted.', { tone: 'success' }),
  });
  async function askToSignOutOthers() {
    const sure = await confirm({
      title: 'Sign out other devices?',
      message: 'You stay signed in here. If someone else knows your password, change it too.',
      action: 'Sign them out',
    });
    if (sure) await others.run();
  }
  async function askToDelete() {
    const sure = await confirm({
      title: 'Delete your account?',
      message:
        'Your calls close and your upcoming slots are cancelled now. All your records are erased within 30 days. This can’t be undone.',
      action: 'Delete for good',
      destructive: true,
    });
    if (sure) await erase.run();
  }
  return (
    <>
      <SettingsGroup title="Account" note={email && `Signed in as ${email}`}>
        <ListRow
          icon={KeyRound}
          label="Change password"
          blocked={blocked}
          onPress={() => setChangingPassword(true)}
        />
        <ListRow
          icon={MonitorSmartphone}
          label="Sign out other devices"
          blocked={blocked}
          disabled={others.pending}
          onPress={askToSignOutOthers}
        />
        <ListRow icon={LogOut} label="Sign out" onPress={signOut} />
        <ListRow
          icon={Trash}
          label="Delete account"
          danger
          blocked={blocked}
          disabled={erase.pending}
          onPress={askToDelete}
        />
      </SettingsGroup>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </>
  );
}
