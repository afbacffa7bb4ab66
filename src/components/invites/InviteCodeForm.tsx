import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/lib/invites';

const schema = z.object({
  code: z
    .string()
    .transform(normalizeInviteCode)
    .refine(
      (code) => code.length === INVITE_CODE_LENGTH,
      `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`,
    ),
});

interface InviteCodeFormProps {
  submitLabel: string;
  onSubmit: (values: { code: string }) => Promise<void>;
}

export function InviteCodeForm({ submitLabel, onSubmit }: InviteCodeFormProps): ReactNode {
  const { control, submitForm, isSubmitting, formError } = useSubmittableForm({
    schema,
    defaultValues: { code: '' },
    onSubmit,
  });
  return (
    <FormScreen
      error={formError}
      footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />}
    >
      <Text role="heading" variant="display">
        Enter invite code
      </Text>
      <Text color="textSecondary">
        {"It's in the e-mail or text that you got from the project's owner."}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        variant="display"
        style={{ textAlign: 'center', letterSpacing: 8 }}
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
