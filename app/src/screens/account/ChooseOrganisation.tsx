import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function ChooseOrganisation(): ReactNode {
  return <InnerScreen title="ChooseOrganisation">{null}</InnerScreen>;
}
