import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';

import { EMAIL_RULE } from '@/api/validation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useSessionManager } from '@/hooks/useSessionManager';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({ email: EMAIL_RULE });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { publicApi } = useSessionManager();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, submitForm, isSubmitting, formError } = useSubmittableForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async (body) => {
      await publicApi.POST('/api/v1/auth/password-reset', { body });
      setRequestedEmail(body.email);
    },
  });

  if (requestedEmail) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState
          icon="mail"
          title="Check your e-mail"
          message={`If ${requestedEmail} has an account, a link to choose a new password is on its way.`}
        />
        <ScreenFooter>
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <FormScreen
      error={formError}
      footer={<Button label="Send reset link" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <Text role="heading" variant="display">
        Reset your password
      </Text>
      <Text color="textSecondary">{"We'll e-mail you a link to choose a new one."}</Text>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
