import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  return (
    <View className="h-1 overflow-hidden rounded-full">
      <PaperProgressBar progress={fraction} aria-label={label} />
    </View>
  );
}
