import type {Field} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/basics/Chip';
import {Text} from '../../../components/basics/Text';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {
  FATES,
  sourceOf,
  strandedBy,
  withoutStranded,
  type Fate,
} from '../outline/followUps';
import {QuestionSummary} from './QuestionSummary';

interface ConfirmEditDialogProps {
  before: readonly Field[];
  after: Field[];
  /** Undefined when the question is only being changed. */
  removed: Field | undefined;
  onConfirm(fields: Field[]): void;
  onCancel(): void;
}

/** Asks before a question is removed, and what is to become of follow-ups that lose their answer. */
export function ConfirmEditDialog({
  before,
  after,
  removed,
  onConfirm,
  onCancel,
}: ConfirmEditDialogProps): ReactNode {
  const {t} = useTranslation(['builder', 'common']);
  const [fate, setFate] = useState<Fate>(removed ? 'remove' : 'alwaysAsk');
  const settled = withoutStranded(before, after, fate);
  const affected =
    fate === 'remove'
      ? after.filter(field => settled.every(({key}) => key !== field.key))
      : strandedBy(before, after);
  const count = affected.length;

  return (
    <ConfirmDialog
      destructive={removed !== undefined || fate === 'remove'}
      title={
        removed
          ? t('question.removeTitle', {label: removed.label})
          : t('stranded.title')
      }
      message={removed && t('question.removeMessage')}
      confirmLabel={t(removed ? 'common:actions.remove' : 'stranded.confirm')}
      onConfirm={() => onConfirm(settled)}
      onCancel={onCancel}>
      {count > 0 && (
        <>
          <Text>{t('stranded.message', {count})}</Text>
          <ChipGroup<Fate>
            label={t('stranded.fate', {count})}
            values={FATES}
            labelOf={one => t(`stranded.${one}`, {count})}
            chosen={fate}
            onPress={setFate}
          />
          <View className="gap-2">
            {before
              .filter(field => affected.some(({key}) => key === field.key))
              .map(field => (
                <View
                  key={field.key}
                  className="gap-0.5 rounded-xl bg-page p-3">
                  <QuestionSummary
                    field={field}
                    source={sourceOf(field, before)}
                  />
                </View>
              ))}
          </View>
        </>
      )}
    </ConfirmDialog>
  );
}
