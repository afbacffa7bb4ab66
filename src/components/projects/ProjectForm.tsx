import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { LIMITS } from '@/api/limits';
import { buildOptionalTextRule, buildRequiredTextRule } from '@/api/validation';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';

const limits = LIMITS.CreateProjectRequest;
const schema = z.object({
  name: buildRequiredTextRule(limits.name, 'Give the project a name.'),
  siteAddress: buildOptionalTextRule(limits.siteAddress),
  description: buildOptionalTextRule(limits.description),
});

type ProjectValues = z.infer<typeof schema>;

interface ProjectFormProps {
  title: string;
  submitLabel: string;
  defaultValues: ProjectValues;
  onSubmit: (values: ProjectValues) => Promise<void>;
}

export function ProjectForm({
  title,
  submitLabel,
  defaultValues,
  onSubmit,
}: ProjectFormProps): ReactNode {
  const form = useSubmittableForm({ schema, defaultValues, onSubmit });
  return (
    <FormScreen
      title={title}
      dismissal="close"
      error={form.formError}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Project name"
        hint="Your crew and your client will both see it."
        autoFocus={defaultValues.name === ''}
        autoCapitalize="words"
        onNext={() => form.setFocus('siteAddress')}
      />
      <FormTextField
        control={form.control}
        name="siteAddress"
        label="Site address (optional)"
        autoComplete="street-address"
        autoCapitalize="words"
        onNext={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        placeholder="Scope, access, parking"
        multiline
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormScreen>
  );
}
