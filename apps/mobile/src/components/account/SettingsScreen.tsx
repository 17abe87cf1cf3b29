import type { Me, NotifyPrefs } from '@callboard/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Logo } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { saveNotifyPrefs } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { colors } from '@/theme';
import { AccountSettings } from './AccountSettings';
import { CalendarSettings } from './CalendarSettings';
import { EmailSettings } from './EmailSettings';
import { SettingsGroup } from './SettingsGroup';

const TOGGLES: { pref: keyof NotifyPrefs; label: string; detail: string }[] = [
  { pref: 'applications', label: 'Applications', detail: 'An artist applies to one of your calls' },
  { pref: 'responses', label: 'Responses', detail: 'An artist answers an invite or a slot' },
  { pref: 'messages', label: 'Messages', detail: 'An artist writes to you' },
];

function Toggle({ pref, saved, ...row }: (typeof TOGGLES)[number] & { saved: boolean }) {
  const save = useWrite(saveNotifyPrefs);
  const value = save.pending ? save.input?.[pref] === true : saved;
  return <SwitchRow {...row} value={value} onChange={(on) => save.run({ [pref]: on })} />;
}

function Preferences({ me }: { me: Me }) {
  const { profile, email, notifyPrefs } = me;
  return (
    <>
      <SettingsGroup title="Business profile">
        <ListRow
          label={profile?.companyName ?? 'Set up your profile'}
          aria-label="Edit business profile"
          detail={
            profile
              ? `${profile.roleTitle} · ${profile.city}`
              : 'Needed to publish calls and contact artists'
          }
          leading={<Logo size={48} name={profile?.companyName ?? email} url={profile?.logoUrl} />}
          trailing={<ChevronRight size={20} color={colors.muted} />}
          className="py-3"
          onPress={() => router.push('/business-profile')}
        />
      </SettingsGroup>
      <SettingsGroup
        title="Push notifications"
        note="Alerts arrive while Callboard is open. Your notification list fills either way."
      >
        {TOGGLES.map((toggle) => (
          <Toggle key={toggle.pref} {...toggle} saved={notifyPrefs[toggle.pref]} />
        ))}
      </SettingsGroup>
      <EmailSettings me={me} />
      <CalendarSettings />
    </>
  );
}

export function SettingsScreen() {
  const me = useMe();
  return (
    <Screen width="form" title="Settings" back="/dashboard">
      <QueryState query={me}>{(data) => <Preferences me={data} />}</QueryState>
      <AccountSettings email={me.data?.email} />
      <Text variant="caption">City data from GeoNames, under CC BY 4.0.</Text>
    </Screen>
  );
}
