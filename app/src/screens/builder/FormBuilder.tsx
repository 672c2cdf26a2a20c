import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function FormBuilder(): ReactNode {
  return <InnerScreen title="FormBuilder">{null}</InnerScreen>;
}
