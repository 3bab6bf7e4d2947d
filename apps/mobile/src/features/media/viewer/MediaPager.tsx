import type { MediaFile } from '@airfield/domain/media/schemas';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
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

/** One page for each file. Only the current page plays or zooms. */
export function MediaPager({ files, index, viewport, onIndexChange }: MediaPagerProps): ReactElement {
  const listRef = useRef<FlatList<MediaFile>>(null);
  const scrolledIndexRef = useRef(index);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    if (index === scrolledIndexRef.current) return;
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offset: number): void {
    scrolledIndexRef.current = Math.max(0, Math.round(offset / viewport.width));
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
    <FlatList
      ref={listRef}
      data={files}
      keyExtractor={(file) => file.id}
      renderItem={({ item, index: pageIndex }) => (
        <View aria-hidden={pageIndex !== index} style={viewport}>
          {renderPage(item, pageIndex === index)}
        </View>
      )}
      getItemLayout={(_files, pageIndex) => ({
        index: pageIndex,
        length: viewport.width,
        offset: viewport.width * pageIndex,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
    />
  );
}
