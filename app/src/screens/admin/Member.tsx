import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Member(): ReactNode {
  return <InnerScreen title="Member">{null}</InnerScreen>;
}
