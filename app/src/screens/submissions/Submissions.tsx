import type {ReactNode} from 'react';
import {TabScreen} from '../../components/TabScreen';

export function Submissions(): ReactNode {
  return <TabScreen title="Submissions">{null}</TabScreen>;
}
