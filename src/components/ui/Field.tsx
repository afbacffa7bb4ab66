import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export interface FieldProps {
  label?: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!!label && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
