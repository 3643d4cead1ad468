import { UNPHOTOGRAPHED_GREY } from '@bookbox/design';
import { useFrame, useThree } from '@react-three/fiber';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { MathUtils, type Mesh, SRGBColorSpace, type Texture, TextureLoader } from 'three';
import type { SceneState } from './types';

/** A box's sides in three's order: +x, -x, +y, -y, +z, -z. */
const BOX_SIDES = ['foreEdge', 'spine', 'top', 'bottom', 'front', 'back'] as const;
/** The share of a turn that is still to go after a second, as a power of e. */
const EASING = 20;
const AT_REST = 0.001;

function SideMaterial({ index, uri }: { index: number; uri: string | null }): ReactElement {
  const [texture, setTexture] = useState<Texture | null>(null);
  useEffect(() => {
    let isWanted = true;
    const show = (loaded: Texture | null): void => {
      if (loaded) Object.assign(loaded, { colorSpace: SRGBColorSpace, anisotropy: 8 });
      if (isWanted) setTexture(loaded);
    };
    if (uri) new TextureLoader().load(uri, show, undefined, () => show(null));
    else show(null);
    return () => void (isWanted = false);
  }, [uri]);
  useEffect(() => () => texture?.dispose(), [texture]);

  const paint = texture ? { map: texture } : { color: UNPHOTOGRAPHED_GREY };
  // A material is compiled with or without a texture, so each gets its own.
  return <meshLambertMaterial key={texture?.uuid} attach={`material-${index}`} {...paint} />;
}

export function BookMesh({ scene }: { scene: SceneState }): ReactElement {
  const { width, depth } = scene;
  const mesh = useRef<Mesh>(null);
  const { invalidate, viewport } = useThree();
  const x = MathUtils.degToRad(scene.pitch);
  const y = MathUtils.degToRad(scene.yaw);
  const [start] = useState<[number, number, number]>([x, y, 0]);
  const [stillness] = useState(() => matchMedia('(prefers-reduced-motion: reduce)'));

  useEffect(() => invalidate(), [invalidate, x, y]);
  useFrame((_, seconds) => {
    const { rotation } = mesh.current!;
    if (stillness.matches || Math.hypot(x - rotation.x, y - rotation.y) < AT_REST) {
      rotation.set(x, y, 0);
      return;
    }
    // Frames are drawn on demand, so the first of a turn comes long after the last.
    const step = Math.min(seconds, 1 / 30);
    rotation.x = MathUtils.damp(rotation.x, x, EASING, step);
    rotation.y = MathUtils.damp(rotation.y, y, EASING, step);
    invalidate();
  });

  // However it is turned, the book stays in view.
  const across = Math.hypot(width, depth);
  const scale = 0.92 * Math.min(viewport.width / across, viewport.height / Math.hypot(across, 1));
  return (
    <mesh ref={mesh} rotation={start} scale={scale}>
      <boxGeometry args={[width, 1, depth]} />
      {BOX_SIDES.map((side, index) => (
        <SideMaterial key={side} index={index} uri={scene[side]} />
      ))}
    </mesh>
  );
}
