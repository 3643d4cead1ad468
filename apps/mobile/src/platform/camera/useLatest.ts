import { useEffect, useRef, type RefObject } from 'react';

/** Lets a long-lived camera callback see new props without restarting the camera. */
export function useLatest<T>(value: T): RefObject<T> {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  });
  return ref;
}
