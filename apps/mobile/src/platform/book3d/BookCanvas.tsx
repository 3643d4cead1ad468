import { html } from 'book-page';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BookCanvasProps, SceneState } from './types';

const SOURCE = { html };

/** fiber's own native canvas needs Expo, so the browser's scene runs in a web view. */
export function BookCanvas({ scene, onFailure }: BookCanvasProps): ReactElement {
  const view = useRef<WebView>(null);
  // What the loaded page has been sent. A photo is too large to send with every turn.
  const [page, setPage] = useState<{ sent: Partial<SceneState> }>();

  useEffect(() => {
    if (!page) return;
    const changes = Object.entries(scene).filter(
      ([name, value]) => page.sent[name as keyof SceneState] !== value,
    );
    page.sent = scene;
    if (changes.length === 0) return;
    view.current?.injectJavaScript(`showBook(${JSON.stringify(Object.fromEntries(changes))});`);
  }, [page, scene]);

  return (
    <WebView
      ref={view}
      testID="book-page"
      source={SOURCE}
      style={styles.clear}
      scrollEnabled={false}
      onLoad={() => setPage({ sent: {} })}
      // The page speaks only to say that it cannot draw.
      onMessage={onFailure}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
