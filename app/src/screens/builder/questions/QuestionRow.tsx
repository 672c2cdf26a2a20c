import type {Field} from '@crewline/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {Touchable} from '../../../components/basics/Touchable';
import {DragHandle} from '../reorder/DragHandle';
import type {Reorder} from '../reorder/useReorder';
import {QuestionSummary} from './QuestionSummary';

const SUMMARY = 'flex-1 justify-center gap-0.5 py-2.5 pr-3';

function Grip(): ReactNode {
  return (
    <View className="w-12 items-center justify-center">
      <Icon as={GripVertical} tone="soft" />
    </View>
  );
}

/** How a row looks while it is dragged. */
export function HeldQuestion({
  field,
  arrows,
}: {
  field: Field;
  arrows: boolean;
}): ReactNode {
  return (
    <View
      className={`flex-row rounded-xl bg-tint shadow-lg ${arrows ? 'pr-24' : ''}`}>
      <Grip />
      <View className={SUMMARY}>
        <QuestionSummary field={field} />
      </View>
    </View>
  );
}

interface QuestionRowProps {
  field: Field;
  arrows: boolean;
  isFirst: boolean;
  isLast: boolean;
  reorder: Reorder;
  onOpen(field: Field): void;
}

export const QuestionRow = memo(function QuestionRow({
  field,
  arrows,
  isFirst,
  isLast,
  reorder,
  onOpen,
}: QuestionRowProps): ReactNode {
  const {t} = useTranslation('builder');
  const {key, label} = field;
  return (
    <View
      className="pb-2"
      onLayout={({nativeEvent}) =>
        reorder.setHeight(key, nativeEvent.layout.height)
      }>
      <View className="flex-row rounded-xl bg-page">
        <DragHandle rowKey={key} reorder={reorder}>
          <Grip />
        </DragHandle>
        <Touchable className={SUMMARY} onPress={() => onOpen(field)}>
          <QuestionSummary field={field} />
        </Touchable>
        {arrows && (
          <View className="flex-row items-center">
            <IconButton
              icon={ArrowUp}
              tone="soft"
              label={t('questions.up', {label})}
              disabled={isFirst}
              onPress={() => reorder.step(key, -1)}
            />
            <IconButton
              icon={ArrowDown}
              tone="soft"
              label={t('questions.down', {label})}
              disabled={isLast}
              onPress={() => reorder.step(key, 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
});
