import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function Profile(): ReactNode {
  return <InnerScreen title="Profile">{null}</InnerScreen>;
}
