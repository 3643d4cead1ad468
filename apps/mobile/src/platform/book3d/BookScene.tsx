import { Canvas } from '@react-three/fiber';
import { Component, type ReactNode } from 'react';
import { BookMesh } from './BookMesh';
import type { BookCanvasProps } from './types';

const CAMERA = { fov: 16, position: [0, 0, 6] } as const;

/** Runs in a browser or a web view. It is a class because without WebGL the canvas throws. */
export class BookScene extends Component<BookCanvasProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    this.props.onFailure();
  }

  override render(): ReactNode {
    if (this.state.failed) return null;
    return (
      <Canvas flat frameloop="demand" camera={CAMERA}>
        {/* These add up to a photo's own colours on a side that faces the viewer. */}
        <ambientLight intensity={0.55 * Math.PI} />
        <directionalLight intensity={0.45 * Math.PI} position={[0, 0, 1]} />
        <BookMesh scene={this.props.scene} />
      </Canvas>
    );
  }
}
