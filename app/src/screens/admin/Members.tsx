import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Members(): ReactNode {
  return <InnerScreen title="Members">{null}</InnerScreen>;
}
