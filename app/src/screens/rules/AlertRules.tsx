import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function AlertRules(): ReactNode {
  return <InnerScreen title="AlertRules">{null}</InnerScreen>;
}
