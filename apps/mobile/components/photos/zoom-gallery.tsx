import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

interface ZoomGalleryProps {
  ref: Ref<GalleryRefType>;
  keys: string[];
  firstIndex: number;
  renderPhoto: (index: number) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** Swipe between photos; pinch or double-tap to zoom. */
export default function ZoomGallery({
  ref,
  keys,
  firstIndex,
  renderPhoto,
  onIndexChange,
}: ZoomGalleryProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    // On Android a modal is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        <Gallery
          ref={ref}
          data={keys}
          keyExtractor={(key) => key}
          initialIndex={firstIndex}
          windowSize={3}
          maxScale={4}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
          renderItem={(_key, index) => <View style={size}>{renderPhoto(index)}</View>}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
