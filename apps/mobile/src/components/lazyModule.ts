import { useEffect, useState } from 'react';

interface Loading<Module> {
  module?: Module;
  failed?: boolean;
}

/** Makes a hook for heavy code, which is loaded once a screen that needs it has been drawn. */
export function lazyModule<Module>(load: () => Promise<Module>): () => Loading<Module> {
  let loaded: Loading<Module> = {};
  return function useLazyModule() {
    const [state, setState] = useState(loaded);
    useEffect(() => {
      if (loaded.module) return setState(loaded);
      load().then(
        (module) => setState((loaded = { module })),
        () => setState({ failed: true }),
      );
    }, []);
    return state;
  };
}
