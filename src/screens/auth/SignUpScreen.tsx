import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { readData } from '@/api/client';
import { EMAIL_RULE, NEW_PASSWORD_RULE, PROFILE_RULES } from '@/api/validation';
import { AlternativeLink } from '@/components/auth/AlternativeLink';
import { PendingInviteNotice } from '@/components/auth/PendingInviteNotice';
import { PlatformSignInButton } from '@/components/auth/PlatformSignInButton';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
  PASSWORD_INPUT_PROPS,
} from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSessionManager } from '@/hooks/useSessionManager';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({ ...PROFILE_RULES, email: EMAIL_RULE, password: NEW_PASSWORD_RULE });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const sessionManager = useSessionManager();
  const { control, setFocus, submitForm, isSubmitting, formError } = useSubmittableForm({
    schema,
    defaultValues: { displayName: '', companyName: '', email: '', password: '' },
    onSubmit: async (body) => {
      const request = sessionManager.publicApi.POST('/api/v1/auth/sign-up', { body });
      await sessionManager.signIn(await readData(request));
    },
  });

  return (
    <FormScreen
      error={formError}
      footer={
        <>
          <Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
          <AlternativeLink
            question="Already have an account?"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
          />
        </>
      }
    >
      <Text role="heading" variant="display">
        Create your account
      </Text>
      <PendingInviteNotice />
      <PlatformSignInButton />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => setFocus('companyName')}
      />
      <FormTextField
        control={control}
        name="companyName"
        label="Company (optional)"
        autoComplete="organization"
        autoCapitalize="words"
        onNext={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        onNext={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
