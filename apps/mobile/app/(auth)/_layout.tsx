import { Redirect, Stack } from 'expo-router';
import { Frame } from '@/components/shell/Frame';
import { PublicQueries } from '@/components/shell/Queries';
import { useSession } from '@/stores/session';

export default function SignedOutLayout() {
  const { token, returnTo, needsSetup } = useSession();
  if (token)
    return <Redirect href={needsSetup ? '/business-profile' : (returnTo ?? '/dashboard')} />;
  return (
    <PublicQueries>
      <Frame>
        <Stack screenOptions={{ headerShown: false }} />
      </Frame>
    </PublicQueries>
  );
}
