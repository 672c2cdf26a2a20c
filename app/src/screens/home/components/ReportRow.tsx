import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RowDisc, type DiscProps} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';

interface ReportRowProps {
  id: string;
  disc: DiscProps;
  name: string;
  badge: ReactNode;
  children: ReactNode;
}

/** Opens a record. The badge shares the name's line, so the words under them have the whole width. */
export function ReportRow({
  id,
  disc,
  name,
  badge,
  children,
}: ReportRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      className="min-h-12 flex-row items-center gap-3 py-0.5"
      onPress={() => navigation.navigate('Submission', {id})}>
      <RowDisc {...disc} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-start gap-x-2 pb-0.5">
          <Text className="max-w-full grow basis-text-[5rem]">{name}</Text>
          {badge}
        </View>
        {children}
      </View>
    </Touchable>
  );
}
