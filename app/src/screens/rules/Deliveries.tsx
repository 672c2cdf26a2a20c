import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Deliveries(): ReactNode {
  return <InnerScreen title="Deliveries">{null}</InnerScreen>;
}
