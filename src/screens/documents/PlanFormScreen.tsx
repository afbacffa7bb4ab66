import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { describeErrorCode } from '@/api/errorText';
import { LIMITS } from '@/api/limits';
import { buildOptionalTextRule, buildRequiredTextRule } from '@/api/validation';
import { AttachmentField } from '@/components/documents/AttachmentField';
import { isPdfOrImage } from '@/components/documents/fileTypes';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useTeamPostProblem } from '@/hooks/usePermissions';
import { usePlans } from '@/hooks/usePlans';
import { usePostToChat } from '@/hooks/usePostToChat';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/services/types';
import { findPlan } from '@/store/plans';

const PLAN_MIME_TYPES = ['application/pdf', 'image/*'];
// What a picker reports when it does not know the type. The server then judges by the content.
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const limits = LIMITS.UploadDocumentRequest;
const schema = z.object({
  planName: buildRequiredTextRule(limits.planName, 'Give the plan a name.'),
  file: z
    .custom<PickedFile | null>(Boolean, 'Choose a PDF or an image.')
    .refine(
      (file) => !file || isPdfOrImage(file.mimeType) || file.mimeType === UNKNOWN_MIME_TYPE,
      describeErrorCode('plan_type_unsupported'),
    ),
  body: buildOptionalTextRule(limits.body),
});

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>): ReactNode {
  const postToChat = usePostToChat();
  const postProblem = useTeamPostProblem();
  const plans = usePlans();
  const { control, ...form } = useSubmittableForm({
    schema,
    defaultValues: { planName: route.params.planName ?? '', file: null, body: '' },
    onSubmit: ({ file, ...values }) =>
      postToChat({ type: 'upload', kind: 'plan', ...values }, file ?? undefined),
  });
  const fileControl = useController({ control, name: 'file' });
  const planName = useWatch({ control, name: 'planName' });

  const existingPlan = findPlan(plans, planName);
  const existingNames = plans?.flatMap(({ document }) => document?.planName ?? []) ?? [];
  const newPlanHint =
    plans && planName.trim() ? 'This will be a new plan' : 'Such as “Level 1” or “Tile layout”';

  return (
    <FormScreen
      title="Plan update"
      dismissal="close"
      error={postProblem ?? form.formError}
      footer={
        <Button
          label="Post plan"
          isDisabled={!!postProblem}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="planName"
        label="Plan name"
        hint={existingPlan ? `This will be version ${existingPlan.nextVersion}` : newPlanHint}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {existingNames.length > 0 && (
        <Field label="Plans in this project">
          <FilterChips
            options={existingNames.map((name) => ({ value: name, label: name }))}
            value={existingPlan?.document?.planName ?? undefined}
            onChange={(name) => form.setValue('planName', name, { shouldValidate: true })}
          />
        </Field>
      )}
      <AttachmentField
        label="Drawing"
        prompt="Add a PDF or image"
        mimeTypes={PLAN_MIME_TYPES}
        file={fileControl.field.value}
        error={fileControl.fieldState.error?.message}
        onChange={fileControl.field.onChange}
      />
      <FormTextField
        control={control}
        name="body"
        label="Note (optional)"
        placeholder="What changed?"
        multiline
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormScreen>
  );
}
