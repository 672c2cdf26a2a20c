import type {ComponentProps, ReactNode} from 'react';
import {Button} from '../../../components/basics/Button';

/** A lesser action, straight on the gradient. */
export function QuietButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button fill="none" tone="text" shape="small" {...props} />;
}
