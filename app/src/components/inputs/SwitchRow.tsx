import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ListRow} from '../layout/ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so a gloved thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-14 rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-soft'}`}>
          <View className="size-6 rounded-full bg-card" />
        </View>
      }
      {...row}
    />
  );
}
