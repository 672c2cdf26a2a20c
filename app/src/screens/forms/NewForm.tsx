import type {ReactNode} from 'react';
import {TabScreen} from '../../components/TabScreen';

export function NewForm(): ReactNode {
  return <TabScreen title="NewForm">{null}</TabScreen>;
}
