import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlueprintGrid } from '@/components/art/BlueprintGrid';
import { FloorPlan } from '@/components/art/FloorPlan';
import { Herringbone } from '@/components/art/Herringbone';
import { Logo } from '@/components/art/Logo';
import { IconTile } from '@/components/ui/IconTile';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/theme/tokens';

// Below this, the full artwork would push the buttons off the screen.
const FULL_ARTWORK_MIN_WINDOW_HEIGHT = 760;
// The id selects the avatar's color, which must stand out from the blue.
const TEAL_AVATAR_ID = '1';
const SHADOW_STYLE = { boxShadow: SHADOWS.floating };

/** The brand and an illustration of a job: a message, a photo and a change order on a plan. */
export function WelcomeHero(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFullArtwork = useWindowDimensions().height >= FULL_ARTWORK_MIN_WINDOW_HEIGHT;
  return (
    <View
      className="grow overflow-hidden rounded-b-[32px] px-6 pb-4"
      style={{ paddingTop: top + 16 }}
    >
      <BlueprintGrid />
      <View className="flex-row items-center gap-2.5">
        <Logo size={36} />
        <Text variant="title" color="onPrimary">
          Chalkline
        </Text>
      </View>
      <View aria-hidden className="grow justify-center pt-3">
        <View className={isFullArtwork ? 'gap-7' : 'gap-3'}>
          {isFullArtwork && (
            <View className="absolute inset-x-0 top-7 opacity-50">
              <FloorPlan />
            </View>
          )}
          <View className="flex-row items-end gap-2">
            <InitialsTile id={TEAL_AVATAR_ID} name="Marco Ruiz" size={32} shape="circle" />
            <View
              className="shrink rounded-bubble rounded-bl-md bg-surface px-3.5 py-2"
              style={SHADOW_STYLE}
            >
              <Text>Tile arrives Tuesday</Text>
            </View>
          </View>
          {isFullArtwork && (
            <View className="self-end rounded-bubble bg-surface p-[3px]" style={SHADOW_STYLE}>
              <View className="h-[108px] w-[150px] overflow-hidden rounded-[15px]">
                <Herringbone />
              </View>
            </View>
          )}
          <View
            className="max-w-[326px] flex-row items-center gap-2.5 rounded-card bg-surface p-3"
            style={SHADOW_STYLE}
          >
            {isFullArtwork && <IconTile icon="receipt" tone="success" size={40} />}
            <View className="flex-1">
              <Text variant="heading">Underlayment</Text>
              <Text variant="secondary" color="textSecondary">
                CO #1 · $240.00
              </Text>
            </View>
            <Pill label="Approved" tone="success" />
          </View>
        </View>
      </View>
    </View>
  );
}
