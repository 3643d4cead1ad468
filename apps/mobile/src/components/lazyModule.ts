import { useEffect } from 'react';
import { create } from 'zustand';

interface Loading<Module> {
  module?: Module;
  failed?: boolean;
}

export interface LazyModule<Module> {
  (): Loading<Module>;
  /** Loads it ahead of need. */
  load(): void;
}

/** Makes a hook for heavy code, which is loaded once a screen that needs it has been drawn. */
export function lazyModule<Module>(fetchModule: () => Promise<Module>): LazyModule<Module> {
  const useLoading = create<Loading<Module>>(() => ({}));
  function load(): void {
    if (useLoading.getState().module) return;
    fetchModule().then(
      (module) => useLoading.setState({ module }, true),
      () => useLoading.setState({ failed: true }),
    );
  }
  function useLazyModule(): Loading<Module> {
    useEffect(load, []);
    return useLoading();
  }
  return Object.assign(useLazyModule, { load });
}
