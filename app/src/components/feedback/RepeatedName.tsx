import {foldForSearch} from '@crewline/domain';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactNode} from 'react';
import {Banner} from './Banner';

interface RepeatedNameProps {
  name: string;
  others: readonly {name: string}[];
  message: string;
}

/** Warns when people could not tell this name from another. */
export function RepeatedName({
  name,
  others,
  message,
}: RepeatedNameProps): ReactNode {
  const folded = foldForSearch(name);
  return (
    others.some(other => foldForSearch(other.name) === folded) && (
      <Banner icon={Copy} fill="high" message={message} />
    )
  );
}
