import type {ReactNode} from 'react';
import {TabScreen} from '../../components/TabScreen';

export function Home(): ReactNode {
  return <TabScreen title="Home">{null}</TabScreen>;
}
