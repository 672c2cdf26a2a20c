import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Button} from '../basics/Button';
import {Card} from '../layout/Card';
import type {Fill} from '../basics/fills';
import {IconDisc} from '../basics/Icon';
import {Heading, Text} from '../basics/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  fill?: Fill;
  title: string;
  /** What to do next. */
  hint: string;
  action?: {label: string; onPress(): unknown};
}

export function EmptyState({
  icon,
  fill,
  title,
  hint,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card className="items-center py-8">
      <IconDisc as={icon} fill={fill} />
      <Heading className="max-w-full text-center">{title}</Heading>
      <Text tone="soft" className="w-full max-w-form text-center">
        {hint}
      </Text>
      {action && <Button shape="pill" className="mt-2" {...action} />}
    </Card>
  );
}
