import type {Field} from '@crewline/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {headingKey} from '../outline/rows';
import {DragHandle} from '../reorder/DragHandle';
import type {Reorder} from '../reorder/useReorder';
import {QuestionSummary, type QuestionSummaryProps} from './QuestionSummary';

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
  arrows,
  ...summary
}: QuestionSummaryProps & {arrows: boolean}): ReactNode {
  return (
    <View
      className={`flex-row rounded-xl bg-tint shadow-lg ${arrows ? 'pr-24' : ''}`}>
      <Grip />
      <View className={SUMMARY}>
        <QuestionSummary {...summary} />
      </View>
    </View>
  );
}

interface QuestionRowProps extends QuestionSummaryProps {
  arrows: boolean;
  isFirst: boolean;
  isLast: boolean;
  reorder: Reorder;
  onOpen(field: Field): void;
}

export const QuestionRow = memo(function QuestionRow({
  arrows,
  isFirst,
  isLast,
  reorder,
  onOpen,
  ...summary
}: QuestionRowProps): ReactNode {
  const {t} = useTranslation('builder');
  const {field} = summary;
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
          <QuestionSummary {...summary} />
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

/** Opens the question that holds it. */
export const HeadingRow = memo(function HeadingRow({
  field,
  reorder,
  onOpen,
}: Pick<QuestionRowProps, 'field' | 'reorder' | 'onOpen'>): ReactNode {
  return (
    <View
      onLayout={({nativeEvent}) =>
        reorder.setHeight(headingKey(field.key), nativeEvent.layout.height)
      }>
      <Touchable
        className="min-h-12 justify-center py-2"
        onPress={() => onOpen(field)}>
        <Text variant="label" tone="action">
          {field.section}
        </Text>
        {Boolean(field.sectionHelp) && (
          <Text variant="detail" tone="soft" numberOfLines={2}>
            {field.sectionHelp}
          </Text>
        )}
      </Touchable>
    </View>
  );
});
