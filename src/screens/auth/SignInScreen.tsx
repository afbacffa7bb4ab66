import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { readData } from '@/api/client';
import { EMAIL_RULE } from '@/api/validation';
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
import { TextButton } from '@/components/ui/TextButton';
import { useSessionManager } from '@/hooks/useSessionManager';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({ email: EMAIL_RULE, password: z.string().min(1, 'Enter your password.') });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const sessionManager = useSessionManager();
  const { control, setFocus, getValues, submitForm, isSubmitting, formError } = useSubmittableForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => {
      const request = sessionManager.publicApi.POST('/api/v1/auth/sign-in', { body });
      await sessionManager.signIn(await readData(request));
    },
  });

  return (
    <FormScreen
      error={formError}
      footer={
        <>
          <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <AlternativeLink
            question="New to Chalkline?"
            label="Create account"
            onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
          />
        </>
      }
    >
      <Text role="heading" variant="display">
        Welcome back
      </Text>
      <PendingInviteNotice />
      <PlatformSignInButton />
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
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <View className="-mt-2 items-start">
        <TextButton
          label="Forgot password?"
          variant="secondary"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </View>
    </FormScreen>
  );
}
