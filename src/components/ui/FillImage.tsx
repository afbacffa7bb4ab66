import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A local image file that fills its parent. */
export function FillImage({
  uri,
  ...props
}: { uri: string } & Omit<ImageProps, 'source'>): ReactNode {
  // A disk cache would keep a second copy that outlives sign-out.
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
