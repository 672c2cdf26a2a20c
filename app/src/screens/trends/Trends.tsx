import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Trends(): ReactNode {
  return <InnerScreen title="Trends">{null}</InnerScreen>;
}
