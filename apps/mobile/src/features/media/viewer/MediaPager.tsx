import type { MediaFile } from '@airfield/domain/media/schemas';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DocumentPage } from './DocumentPage.tsx';
import { PhotoPage } from './PhotoPage.tsx';
import { VideoPage } from './VideoPage.tsx';
import type { Size } from './zoom.ts';

interface MediaPagerProps {
  files: MediaFile[];
  index: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
}

/** One page for each file. Only the current page and its neighbors load, and only the current one plays or zooms. */
export function MediaPager({ files, index, viewport, onIndexChange }: MediaPagerProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledIndexRef = useRef(index);
  const pageOffset = index * viewport.width;
  const [initialOffset] = useState({ x: pageOffset, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    if (index === scrolledIndexRef.current) return;
    setIsZoomed(false);
    scrollViewRef.current?.scrollTo({ x: pageOffset, animated: false });
  }, [index, pageOffset]);

  function handleScroll(scrolledRatio: number): void {
    // The content has no width before its first layout.
    if (!Number.isFinite(scrolledRatio)) return;
    scrolledIndexRef.current = Math.max(0, Math.round(scrolledRatio * files.length));
    onIndexChange(scrolledIndexRef.current);
  }

  function renderPage(file: MediaFile, isCurrent: boolean): ReactElement | null {
    if (file.kind === 'file') return <DocumentPage file={file} />;
    if (file.kind === 'video') return isCurrent ? <VideoPage file={file} /> : null;
    return (
      <PhotoPage
        file={file}
        viewport={viewport}
        isZoomed={isCurrent && isZoomed}
        onZoomChange={setIsZoomed}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: pageOffset, animated: false })}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        handleScroll(nativeEvent.contentOffset.x / nativeEvent.contentSize.width)
      }
    >
      {files.map((file, pageIndex) => (
        <View key={file.id} aria-hidden={pageIndex !== index} style={viewport}>
          {Math.abs(pageIndex - index) <= 1 && renderPage(file, pageIndex === index)}
        </View>
      ))}
    </ScrollView>
  );
}
