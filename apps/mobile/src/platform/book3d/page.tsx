// The script of the page in the phone's web view.
import { createRoot } from 'react-dom/client';
import { BookScene } from './BookScene';
import type { SceneState } from './types';

declare const ReactNativeWebView: { postMessage(message: string): void };

const root = createRoot(document.getElementById('root')!);
let scene: SceneState;

Object.assign(window, {
  showBook(changes: Partial<SceneState>): void {
    scene = { ...scene, ...changes };
    root.render(
      <BookScene scene={scene} onFailure={() => ReactNativeWebView.postMessage('failed')} />,
    );
  },
});
