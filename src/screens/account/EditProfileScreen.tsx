import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { readData } from '@/api/client';
import { PROFILE_RULES } from '@/api/validation';
import { ProfilePhotoEditor } from '@/components/account/ProfilePhotoEditor';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentUser, useSession } from '@/hooks/useSession';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object(PROFILE_RULES);

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { api, stores } = useSession();
  const { displayName, companyName } = useCurrentUser();
  const form = useSubmittableForm({
    schema,
    defaultValues: { displayName, companyName },
    onSubmit: async (body) => {
      stores.user.setState(await readData(api.PATCH('/api/v1/me', { body })));
      if (navigation.isFocused()) navigation.popTo('Tabs');
    },
  });
  return (
    <FormScreen
      title="Edit profile"
      error={form.formError}
      footer={<Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <ProfilePhotoEditor />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => form.setFocus('companyName')}
      />
      <FormTextField
        control={form.control}
        name="companyName"
        label="Company (optional)"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormScreen>
  );
}
