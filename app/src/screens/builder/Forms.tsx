import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Forms(): ReactNode {
  return <InnerScreen title="Forms">{null}</InnerScreen>;
}
