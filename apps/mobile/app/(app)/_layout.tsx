import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { LiveUpdates } from '@/components/notifications/LiveUpdates';
import { ContactSheets } from '@/components/shell/ContactSheets';
import { Frame } from '@/components/shell/Frame';
import { AccountQueries } from '@/components/shell/Queries';
import { TopBar } from '@/components/shell/TopBar';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useSession } from '@/stores/session';

function ToSignIn() {
  const [wanted] = useState(useUnstableGlobalHref());
  useEffect(() => {
    useSession.setState(({ left }) => ({ returnTo: left ? null : wanted }));
  }, [wanted]);
  return <Redirect href="/sign-in" />;
}

export default function SignedInLayout() {
  const token = useSession((session) => session.token);
  const { wide } = useBreakpoint();
  if (!token) return <ToSignIn />;
  return (
    <AccountQueries key={token} token={token}>
      <Frame>
        {wide && <TopBar links />}
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            // Not a native modal, which would cover the app's sheets and toasts on iOS.
            animation: route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default',
          })}
        />
        <LiveUpdates />
        <ContactSheets />
      </Frame>
    </AccountQueries>
  );
}
