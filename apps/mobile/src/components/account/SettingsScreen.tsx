import type { Me, NotifyPrefs } from '@callboard/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Avatar } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { deleteAccount, saveNotifyPrefs, signOut } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { colors } from '@/theme';

const TOGGLES: { pref: keyof NotifyPrefs; label: string; detail: string }[] = [
  { pref: 'applications', label: 'Applications', detail: 'An artist applies to one of your calls' },
  { pref: 'responses', label: 'Responses', detail: 'An artist answers an invite or a slot' },
  { pref: 'messages', label: 'Messages', detail: 'An artist writes to you' },
];

function Group({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View className="mb-2 gap-2">
      <Text variant="eyebrow">{title}</Text>
      <Card className="py-1">{children}</Card>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

function Toggle({ pref, saved, ...row }: (typeof TOGGLES)[number] & { saved: boolean }) {
  const save = useWrite(saveNotifyPrefs);
  const value = save.pending ? save.input?.[pref] === true : saved;
  return <SwitchRow {...row} value={value} onChange={(on) => save.run({ [pref]: on })} />;
}

function Preferences({ me: { profile, email, notifyPrefs } }: { me: Me }) {
  return (
    <>
      <Group title="Business profile">
        <ListRow
          label={profile?.companyName ?? 'Set up your profile'}
          aria-label="Edit business profile"
          detail={
            profile
              ? `${profile.roleTitle} · ${profile.city}`
              : 'Needed to publish calls and contact artists'
          }
          leading={<Avatar size={48} name={profile?.companyName ?? email} url={profile?.logoUrl} />}
          trailing={<ChevronRight size={20} color={colors.muted} />}
          className="py-3"
          onPress={() => router.push('/business-profile')}
        />
      </Group>
      <Group
        title="Push notifications"
        note="Alerts arrive while Callboard is open. Your notification list fills either way."
      >
        {TOGGLES.map((toggle) => (
          <Toggle key={toggle.pref} {...toggle} saved={notifyPrefs[toggle.pref]} />
        ))}
      </Group>
    </>
  );
}

export function SettingsScreen() {
  const me = useMe();
  const blocked = useWriteBlock();
  const erase = useWrite(deleteAccount, {
    onSuccess: () => toast('Your account is deleted.', { tone: 'success' }),
  });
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
    <Screen width="form" title="Settings" back="/dashboard">
      <QueryState query={me}>{(data) => <Preferences me={data} />}</QueryState>
      <Group title="Account" note={me.data && `Signed in as ${me.data.email}`}>
        <ListRow icon={LogOut} label="Sign out" onPress={signOut} />
        <ListRow
          icon={Trash}
          label="Delete account"
          danger
          blocked={blocked}
          disabled={erase.pending}
          onPress={askToDelete}
        />
      </Group>
      <Text variant="caption">City data from GeoNames, under CC BY 4.0.</Text>
    </Screen>
  );
}
