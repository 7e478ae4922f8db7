import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { PrintedDocument } from './printed-document';

export interface PaperViewProps {
  printed: PrintedDocument;
}

/** Shows a document at the width of its paper, fitted to the screen. Pinching zooms it. */
export function PaperView({ printed }: PaperViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={printed.fileName}
      source={{ html: printed.html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}
