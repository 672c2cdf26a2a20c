import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function AcceptInvite(): ReactNode {
  return <InnerScreen title="AcceptInvite">{null}</InnerScreen>;
}
