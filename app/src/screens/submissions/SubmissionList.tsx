import type {ReactNode} from 'react';
import {TabScreen} from '../../components/TabScreen';

export function SubmissionList(_props: {openId?: string}): ReactNode {
  return <TabScreen title="SubmissionList">{null}</TabScreen>;
}
