import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import { ApiError } from '@/api/errors';

import { useAction } from './useAction';

interface FormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, z.ZodTypeDef & { typeName: string }, Values>;
  defaultValues: DefaultValues<Values> & Values;
  onSubmit: (values: Values) => Promise<unknown>;
}

interface SubmittableForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The failure of the last submission, unless it is shown beside a field. */
  formError: string | undefined;
}

/** A validated form that cannot submit twice, and keeps its input and shows why when it fails. */
export function useSubmittableForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): SubmittableForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  function showError(message: string, error: unknown): void {
    const fieldName = error instanceof ApiError ? error.errors[0]?.attr : null;
    const isFormField = !!fieldName && fieldName in defaultValues;
    form.setError(isFormField ? (fieldName as FieldPath<Values>) : 'root', { message });
  }

  const submission = useAction(() => form.handleSubmit(onSubmit)(), { showError });
  return {
    ...form,
    submitForm: submission.run,
    isSubmitting: submission.isPending,
    formError: form.formState.errors.root?.message,
  };
}
