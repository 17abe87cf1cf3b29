import {
  businessProfileInput,
  COMPANY_TYPES,
  type BusinessProfile,
  type BusinessProfileInput,
  type CompanyType,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CityPicker } from '@/components/reference/CityPicker';
import { Button } from '@/components/ui/Button';
import { FormChoice, FormError, FormText } from '@/components/ui/form';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { saveProfile } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useMe } from '@/hooks/useMe';
import { goBack } from '@/lib/navigation';
import { finishSetup, useSession } from '@/stores/session';
import { toast } from '@/stores/toast';
import { LogoField, useLogo } from './LogoField';
import { useProfileChanges } from './useProfileChanges';

const TITLE = 'Business profile';
const TYPE_LABELS: Record<CompanyType, string> = {
  production: 'Production',
  agency: 'Agency',
  brand: 'Brand',
  independent: 'Independent',
  other: 'Other',
};
const TYPE_OPTIONS = COMPANY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
const CHANGED = { shouldDirty: true, shouldValidate: true };

function ProfileForm({ profile }: { profile: BusinessProfile | null }) {
  const [welcoming] = useState(() => useSession.getState().needsSetup && !profile);
  const defaultValues = {
    companyName: profile?.companyName ?? '',
    roleTitle: profile?.roleTitle ?? '',
    companyType: profile?.companyType,
    city: profile?.city ?? '',
    geo: profile?.geo,
    logoPath: profile?.logoPath ?? null,
    website: profile?.website ?? '',
    bio: profile?.bio ?? '',
  };
  const form = useForm<BusinessProfileInput>({
    resolver: zodResolver(businessProfileInput),
    defaultValues,
  });
  const changesIn = useProfileChanges(defaultValues);
  const { control, formState } = form;
  const city = useWatch({ control, name: 'city' });
  const logo = useLogo(profile?.logoUrl ?? null, (path) =>
    form.setValue('logoPath', path, CHANGED),
  );
  const release = useDiscardGuard(formState.isDirty);
  const leave = () => goBack(finishSetup());
  const save = useFormWrite(saveProfile, {
    form,
    toInput({ logoPath, website, bio, ...required }) {
      const changes = changesIn({ ...required, logoPath, website, bio });
      return profile ? { changes } : { created: { ...required, ...changes } };
    },
    onSuccess: () => {
      toast('Profile saved.', { tone: 'success' });
      release();
      leave();
    },
  });

  return (
    <Screen
      width="form"
      title={TITLE}
      eyebrow={welcoming ? 'Welcome' : undefined}
      back={welcoming ? undefined : '/settings'}
      actions={
        welcoming && (
          <Button
            label="Skip for now"
            variant="ghost"
            size="sm"
            className="-mr-3"
            onPress={leave}
          />
        )
      }
      footer={
        <>
          <FormError control={control} />
          <WriteButton
            label="Save profile"
            loading={save.pending}
            disabled={logo.uploading}
            onPress={save.submit}
          />
        </>
      }
    >
      {!profile && (
        <Text className="text-muted">
          Say who is casting. A profile lets you publish calls, and invite, schedule and message
          artists.
        </Text>
      )}
      <FormText
        control={control}
        name="companyName"
        label="Company name"
        icon={Building}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormText
        control={control}
        name="roleTitle"
        label="Your role"
        icon={Briefcase}
        placeholder="Casting director"
      />
      <FormChoice
        control={control}
        name="companyType"
        label="Company type"
        options={TYPE_OPTIONS}
      />
      <CityPicker
        label="City"
        hint="Distances to artists are measured from here."
        value={city}
        error={(formState.errors.geo ?? formState.errors.city)?.message}
        onChange={(place) => {
          form.setValue('city', place.city, CHANGED);
          form.setValue('geo', place.geo, CHANGED);
          form.clearErrors('geo');
        }}
      />
      <LogoField logo={logo} error={formState.errors.logoPath?.message} />
      <FormText
        control={control}
        name="website"
        label="Website (optional)"
        icon={Globe}
        placeholder="studio.example"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="bio" label="Short bio (optional)" multiline limit={500} />
    </Screen>
  );
}

export function BusinessProfileScreen() {
  const me = useMe();
  if (me.data) return <ProfileForm profile={me.data.profile} />;
  return (
    <Screen width="form" title={TITLE} back="/dashboard">
      <QueryState query={me}>{() => null}</QueryState>
    </Screen>
  );
}
