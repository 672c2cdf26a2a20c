import {useEffect, useState} from 'react';
import * as z from 'zod';
import {useDevice} from '../../../contexts/DeviceContext';
import {createTabValue} from '../../../core/tabValue';
import {useHeldLink} from '../../../navigation/HeldLinkContext';

/** Outlives a reload, which a phone's browser often makes while its person reads the email. */
export function useCodeSentTo(): [
  string | undefined,
  (email: string | undefined) => void,
] {
  const device = useDevice();
  const {launched} = useHeldLink();
  const [kept] = useState(() =>
    createTabValue(device, 'codeSentTo', z.string()),
  );
  // On a later visit to Sign in, it could be someone else's.
  const [email, setEmail] = useState(launched ? undefined : kept.get());
  useEffect(() => {
    kept.set(email);
    return () => kept.set(undefined);
  }, [kept, email]);
  return [email, setEmail];
}
