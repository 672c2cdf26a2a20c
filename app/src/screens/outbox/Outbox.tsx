import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Outbox(): ReactNode {
  return <InnerScreen title="Outbox">{null}</InnerScreen>;
}
