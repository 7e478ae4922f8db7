import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaperViewProps } from './paper-view';
import { paperPixelWidth } from './printed-document';

export function PaperView({ printed }: PaperViewProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = paperPixelWidth(printed.landscape);
  const scale = room.width / width;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={printed.fileName}
          sandbox=""
          srcDoc={printed.html}
          style={{
            position: 'absolute',
            border: 0,
            width,
            height: room.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
