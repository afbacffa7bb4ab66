import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { hasStatus } from '@/api/errors';
import { describeErrorCode } from '@/api/errorText';
import { FillImage } from '@/components/ui/FillImage';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { useCachedFile } from '@/hooks/useCachedFile';
import type { RemoteFile } from '@/sync/files/filePaths';

// Shows every pixel of a 4,096 px plan on a phone's screen. A double tap also zooms this far.
const MAX_ZOOM_SCALE = 5;
// The current image and its neighbors. A decoded plan page takes about 50 MB.
const MOUNTED_IMAGE_COUNT = 3;

interface Size {
  width: number;
  height: number;
}

export interface GalleryImage {
  file: RemoteFile;
  /** A small copy to show until `file` is on the device. */
  thumbnailFile?: RemoteFile;
  label: string;
}

function MissingImage({ error }: { error: unknown }): ReactNode {
  if (!error) return <Spinner />;
  if (hasStatus(error, 404)) {
    return (
      <Notice tone="neutral" icon="trash">
        {describeErrorCode('document_not_found')}
      </Notice>
    );
  }
  return (
    <Notice tone="neutral" icon="cloud-offline">
      {"This isn't saved on your phone. It will load when you have signal."}
    </Notice>
  );
}

function GalleryItem({ image, viewport }: { image: GalleryImage; viewport: Size }): ReactNode {
  const fullImage = useCachedFile(image.file);
  const thumbnail = useCachedFile(image.thumbnailFile);
  const uri = fullImage.uri ?? thumbnail.uri;
  const [aspectRatio, setAspectRatio] = useState(viewport.width / viewport.height);
  if (!uri) {
    return (
      <View className="justify-center px-8" style={viewport}>
        <MissingImage error={fullImage.error} />
      </View>
    );
  }
  return (
    <View style={fitContainer(aspectRatio, viewport)}>
      <FillImage
        uri={uri}
        accessible
        accessibilityLabel={image.label}
        contentFit="contain"
        // Keeps the full resolution for zooming.
        allowDownscaling={false}
        cachePolicy="none"
        recyclingKey={image.file.path}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

interface ImageGalleryProps {
  images: GalleryImage[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Full-size images with pinch and double-tap zoom, and a swipe between them. */
export function ImageGallery({ images, index, onIndexChange }: ImageGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const displayedIndexRef = useRef(index);
  const [viewport, setViewport] = useState<Size | null>(null);

  // The gallery keeps calling the `onIndexChange` of its first render.
  const onIndexChangeRef = useRef(onIndexChange);
  useEffect(() => {
    onIndexChangeRef.current = onIndexChange;
  });

  useEffect(() => {
    if (index !== displayedIndexRef.current) galleryRef.current?.setIndex(index);
    displayedIndexRef.current = index;
  }, [index]);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport && (
        <Gallery
          ref={galleryRef}
          data={images}
          keyExtractor={(image) => image.file.path}
          renderItem={(image) => <GalleryItem image={image} viewport={viewport} />}
          initialIndex={index}
          tapOnEdgeToItem={false}
          maxScale={MAX_ZOOM_SCALE}
          windowSize={MOUNTED_IMAGE_COUNT}
          onIndexChange={(nextIndex) => {
            displayedIndexRef.current = nextIndex;
            onIndexChangeRef.current(nextIndex);
          }}
        />
      )}
    </View>
  );
}
