import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Admin(): ReactNode {
  return <InnerScreen title="Admin">{null}</InnerScreen>;
}
