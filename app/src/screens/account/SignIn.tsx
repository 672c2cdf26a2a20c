import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function SignIn(): ReactNode {
  return <InnerScreen title="SignIn">{null}</InnerScreen>;
}
