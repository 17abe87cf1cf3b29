import { router, type Href } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { signOut } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';

export function AccountMenu() {
  const [open, setOpen] = useState(false);
  const { data: me } = useMe();
  const name = me?.profile?.companyName ?? me?.email ?? '';
  const visit = (href: Href) => {
    setOpen(false);
    router.navigate(href);
  };
  return (
    <>
      <Touchable
        label="Account menu"
        className="h-11 w-11 items-center justify-center"
        onPress={() => setOpen(true)}
      >
        <Logo size={32} name={name} url={me?.profile?.logoUrl} className="border border-line" />
      </Touchable>
      <Sheet corner open={open} title={name || 'Account'} onClose={() => setOpen(false)}>
        <View>
          <ListRow
            icon={Building}
            label="Business profile"
            onPress={() => visit('/business-profile')}
          />
          <ListRow icon={Settings} label="Settings" onPress={() => visit('/settings')} />
          <ListRow icon={LogOut} label="Sign out" onPress={signOut} />
        </View>
      </Sheet>
    </>
  );
}
