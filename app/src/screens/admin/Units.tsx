import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Units(): ReactNode {
  return <InnerScreen title="Units">{null}</InnerScreen>;
}
