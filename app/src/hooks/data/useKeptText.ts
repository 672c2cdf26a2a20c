import {useEffect, useState} from 'react';
import {ignore} from '../../api/store';
import {useDevice} from '../../contexts/DeviceContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';

/** Half-typed text that outlives its screen and a restart, for this member alone. Empty text is forgotten. */
export function useKeptText(name: string): [string, (text: string) => void] {
  const {storage, instances} = useDevice();
  const key = `typing/${useWorkspace().membership.memberId}/${name}`;
  const [texts, setTexts] = useState<Record<string, string>>({});

  useEffect(() => {
    instances
      .exclusive(key, () => storage.get(key))
      .then(
        kept => kept && setTexts(typed => ({[key]: kept, ...typed})),
        ignore,
      );
  }, [storage, instances, key]);

  function setText(text: string): void {
    setTexts({[key]: text});
    instances
      .exclusive(key, () =>
        text ? storage.set(key, text) : storage.remove(key),
      )
      .catch(ignore);
  }
  return [texts[key] ?? '', setText];
}
