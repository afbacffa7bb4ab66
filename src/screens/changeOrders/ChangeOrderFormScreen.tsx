import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';

import { LIMITS } from '@/api/limits';
import { buildOptionalTextRule, buildRequiredTextRule } from '@/api/validation';
import { AmountField, type AmountKind } from '@/components/changeOrders/AmountField';
import { AttachmentField } from '@/components/documents/AttachmentField';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useClientNames } from '@/hooks/useMembers';
import { useTeamPostProblem } from '@/hooks/usePermissions';
import { usePostToChat } from '@/hooks/usePostToChat';
import { useProject } from '@/hooks/useProject';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import { type AmountProblem, formatSignedAmount, parseAmount, toCreditAmount } from '@/lib/money';
import { formatList } from '@/lib/text';
import type { PickedFile } from '@/services/types';

// For a locale without a region, which names no currency.
const DEFAULT_CURRENCY = 'USD';

const AMOUNT_PROBLEM_TEXTS: Record<AmountProblem, string> = {
  notANumber: 'Enter the amount in digits, like 240.50.',
  tooManyDecimals: 'Use at most two decimal places.',
  tooLarge: 'Enter an amount under 10 billion.',
};

const AMOUNT_RULE = z.string().transform((text, context) => {
  const result = parseAmount(text, getLocales()[0].decimalSeparator ?? '.');
  if ('amount' in result) return result.amount;
  context.addIssue({ code: 'custom', message: AMOUNT_PROBLEM_TEXTS[result.problem] });
  return z.NEVER;
});

const limits = LIMITS.PostChangeOrderRequest;
const schema = z.object({
  title: buildRequiredTextRule(limits.title, 'Say what the change is.'),
  description: buildOptionalTextRule(limits.description),
  amount: AMOUNT_RULE,
  kind: z.custom<AmountKind>(),
  file: z.custom<PickedFile | null>(),
});

function applyKind(amount: string, kind: AmountKind): string {
  return kind === 'credit' ? toCreditAmount(amount) : amount;
}

function describeRequest(clientNames: string[] | undefined, formattedAmount = 'it'): string {
  if (clientNames?.length === 0) {
    return `This project has no client yet to approve ${formattedAmount}.`;
  }
  return `${formatList(clientNames ?? ['The client'])} will be asked to approve ${formattedAmount}.`;
}

export function ChangeOrderFormScreen(): ReactNode {
  const postToChat = usePostToChat();
  const postProblem = useTeamPostProblem();
  const clientNames = useClientNames();
  const currency = useProject().currency ?? getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
  const { control, ...form } = useSubmittableForm({
    schema,
    defaultValues: { title: '', description: '', amount: '', kind: 'extraCost', file: null },
    onSubmit: ({ title, description, amount, kind, file }) =>
      postToChat(
        { type: 'changeOrder', title, description, amount: applyKind(amount, kind), currency },
        file ?? undefined,
      ),
  });
  const amountControl = useController({ control, name: 'amount' });
  const kindField = useController({ control, name: 'kind' }).field;
  const fileField = useController({ control, name: 'file' }).field;

  const validAmount = AMOUNT_RULE.safeParse(amountControl.field.value).data;
  const formattedAmount =
    validAmount && formatSignedAmount(applyKind(validAmount, kindField.value), currency);

  return (
    <FormScreen
      title="New change order"
      dismissal="close"
      error={postProblem ?? form.formError}
      footer={
        <>
          <Text variant="secondary" color="textSecondary" className="text-center">
            {describeRequest(clientNames, formattedAmount)}
          </Text>
          <Button
            label="Post change order"
            isDisabled={!!postProblem}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormTextField control={control} name="title" label="Title" enterKeyHint="done" />
      <AmountField
        text={amountControl.field.value}
        kind={kindField.value}
        currency={currency}
        error={amountControl.fieldState.error?.message}
        onChangeText={amountControl.field.onChange}
        onChangeKind={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      <AttachmentField
        label="Attachment (optional)"
        prompt="Add a photo or file"
        file={fileField.value}
        onChange={fileField.onChange}
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormScreen>
  );
}
