import type {ReactNode} from 'react';
import {InnerScreen} from '../../components/InnerScreen';

export function SubmissionDetail(): ReactNode {
  return <InnerScreen title="SubmissionDetail">{null}</InnerScreen>;
}
