import { Redirect, Stack } from 'expo-router';
import { Frame } from '@/components/shell/Frame';
import { Queries } from '@/components/shell/Queries';
import { useSession } from '@/stores/session';

export default function SignedOutLayout() {
  const { token, returnTo } = useSession();
  if (token) return <Redirect href={returnTo ?? '/dashboard'} />;
  return (
    <Queries>
      <Frame>
        <Stack screenOptions={{ headerShown: false }} />
      </Frame>
    </Queries>
  );
}
