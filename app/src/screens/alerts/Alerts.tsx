import type {ReactNode} from 'react';
import {TabScreen} from '../../components/TabScreen';

export function Alerts(): ReactNode {
  return <TabScreen title="Alerts">{null}</TabScreen>;
}
