import type {Template} from '@crewline/domain';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Users from 'lucide-react-native/icons/users';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {FieldError} from '../../../components/inputs/Labelled';
import {Banner} from '../../../components/feedback/Banner';
import type {FormEdits} from '../hooks/useFormEdits';
import type {FormSaving} from '../hooks/useFormSaving';
import {hasFlags, strandedIn} from '../outline/followUps';
import {ConflictDialog} from './ConflictDialog';

interface SaveBarProps {
  form: Template | undefined;
  edits: FormEdits;
  saving: FormSaving;
}

export function SaveBar({form, edits, saving}: SaveBarProps): ReactNode {
  const {t} = useTranslation('builder');
  const {newRules} = saving;
  const isSaved = form !== undefined && edits.unsaved.length + newRules === 0;
  const {fields, filesItself} = edits.content;
  const filesFailures =
    filesItself && form?.fields.some(hasFlags) && !fields.some(hasFlags);
  const [stranded] = useMemo(() => strandedIn(fields), [fields]);
  const isLive = isSaved && form.status === 'published' && !form.unpublished;
  const [conflict] = edits.conflicts;
  const [comparing, setComparing] = useState(false);
  if (comparing && !conflict) setComparing(false);

  if (conflict) {
    return (
      <View className="flex-1 gap-2">
        <Banner
          icon={Users}
          fill="high"
          message={t('conflict.notice', {count: edits.conflicts.length})}
        />
        <Button
          label={t('conflict.compare')}
          onPress={() => setComparing(true)}
        />
        {comparing && (
          <ConflictDialog
            key={JSON.stringify(conflict)}
            conflict={conflict}
            edits={edits}
            onDismiss={() => setComparing(false)}
          />
        )}
      </View>
    );
  }
  // Only joining two admins' edits leaves one.
  if (stranded) {
    return (
      <View className="flex-1">
        <Banner
          icon={Users}
          fill="high"
          message={t('stranded.notice', {label: stranded.label})}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 gap-2">
      {edits.isMerged && <Banner icon={Users} message={t('notice.merged')} />}
      {filesFailures && (
        <Banner
          icon={FlagOff}
          fill="high"
          message={t('filing.lastFlagGone')}
          action={{
            label: t('filing.stop'),
            onPress: () => edits.change({filesItself: false}),
          }}
        />
      )}
      {newRules > 0 && (
        <Text
          variant="detail"
          tone="soft"
          className="text-center"
          maxFontSizeMultiplier={1.5}>
          {t('rules.alsoAdded', {count: newRules})}
        </Text>
      )}
      {saving.brokenRules.length === 0 && <FieldError message={saving.error} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          fill="tint"
          className="grow"
          label={t('form.save')}
          busy={saving.busy === 'draft'}
          disabled={isSaved || Boolean(saving.busy)}
          onPress={saving.saveDraft}
        />
        <Button
          className="grow"
          label={t('form.publish')}
          busy={saving.busy === 'publish'}
          disabled={isLive || Boolean(saving.busy)}
          onPress={saving.publish}
        />
      </View>
    </View>
  );
}
