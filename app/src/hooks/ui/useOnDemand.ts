import {useCallback, useEffect, useState} from 'react';
import {useDevice} from '../../contexts/DeviceContext';

type Load<Part> = () => Promise<Part>;

interface OnDemand<Part> {
  part: Part | undefined;
  failed: boolean;
  retry(): void;
}

const loaded = new WeakMap<Load<unknown>, unknown>();

/** A part of the app that a browser fetches when it is first needed. `load` must be the same function each time. */
export function useOnDemand<Part>(load: Load<Part>): OnDemand<Part> {
  const {reload} = useDevice();
  const [tried, setTried] = useState<{load: Load<Part>}>();

  const attempt = useCallback(
    (otherwise?: () => Promise<void>) => {
      const settle = (): void => setTried({load});
      setTried(undefined);
      load()
        .then(part => void loaded.set(load, part), otherwise)
        .then(settle, settle);
    },
    [load],
  );
  useEffect(() => {
    if (!loaded.has(load)) attempt();
  }, [load, attempt]);

  return {
    part: loaded.get(load) as Part | undefined,
    failed: tried?.load === load && !loaded.has(load),
    // Some browsers remember a failed import, and a new release may have replaced the file. Only a new page mends those.
    retry: () => attempt(reload),
  };
}
