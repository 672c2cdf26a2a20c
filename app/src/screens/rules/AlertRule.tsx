import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function AlertRule(): ReactNode {
  return <InnerScreen title="AlertRule">{null}</InnerScreen>;
}
