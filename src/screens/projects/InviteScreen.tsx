import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';

import { buildInvitesQuery, getProjectParams } from '@/api/queries';
import type { InviteRole } from '@/api/types';
import { EMAIL_RULE } from '@/api/validation';
import { PendingInviteRow } from '@/components/invites/PendingInviteRow';
import { ShareCodeCard } from '@/components/invites/ShareCodeCard';
import { ROLE_DESCRIPTIONS } from '@/components/people/roles';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/FormTextField';
import type { Option } from '@/components/ui/option';
import { RetryRow } from '@/components/ui/RetryRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { useSession } from '@/hooks/useSession';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/store/toastStore';

const ROLE_OPTIONS: Option<InviteRole>[] = [
  { value: 'member', label: 'Team member' },
  { value: 'client', label: 'Client' },
];

const schema = z.object({ email: EMAIL_RULE });

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactNode {
  const { projectId } = route.params;
  const { api, sync } = useSession();
  const invitesQuery = useQuery(buildInvitesQuery(api, projectId));
  const invites = invitesQuery.data ?? [];
  // There is no default, so that a client is never given a team member's rights by accident.
  const [role, setRole] = useState<InviteRole | null>(null);
  const [hasTriedToInvite, setHasTriedToInvite] = useState(false);

  /** Without `email`, creates a share code. */
  async function createInvite(email?: string): Promise<void> {
    setHasTriedToInvite(true);
    if (!role) return;
    await api.POST('/api/v1/projects/{projectId}/invites', {
      ...getProjectParams(projectId),
      body: { role, email },
    });
    if (email) {
      form.reset();
      showToast(`Invite sent to ${email}`);
    }
    await sync.lists.refreshTopics(projectId, ['invites']);
  }

  const form = useSubmittableForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) => createInvite(email),
  });

  return (
    <FormScreen
      title="Invite people"
      action={<TextButton label="Done" onPress={navigation.goBack} />}
    >
      <SelectField
        label="Invite as"
        placeholder="Choose a role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
        hint={role ? ROLE_DESCRIPTIONS[role] : 'Your crew and office staff are team members.'}
        error={hasTriedToInvite && !role ? 'Choose a role first.' : undefined}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="By e-mail"
        placeholder="name@example.com"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        action={<Button label="Send" isBusy={form.isSubmitting} onPress={form.submitForm} />}
      />
      <ErrorNotice message={form.formError} />
      <Field label="Or with a code">
        <ShareCodeCard
          invite={invites.find((invite) => invite.email === null && invite.role === role)}
          onCreate={() => createInvite()}
        />
      </Field>
      {invites.length > 0 && (
        <RowGroup title="Pending invites">
          {invites.map((invite) => (
            <PendingInviteRow key={invite.id} invite={invite} />
          ))}
        </RowGroup>
      )}
      {invitesQuery.isError && (
        <RetryRow message="Couldn't load pending invites." onRetry={invitesQuery.refetch} />
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormScreen>
  );
}
