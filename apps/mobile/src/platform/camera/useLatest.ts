import { useEffect, useRef, type RefObject } from 'react';

/** Lets a long-lived callback see new props without restarting its camera or gesture. */
export function useLatest<T>(value: T): RefObject<T> {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  });
  return ref;
}
