import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function FillForm(): ReactNode {
  return <InnerScreen title="FillForm">{null}</InnerScreen>;
}
