import {shownFields, type Template} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {Icon, IconDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {FormIcon} from '../../../components/records/FormIcon';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import {canFill} from '../../../lib/understood';

export function FormCard({
  form,
  onOpen,
}: {
  form: Template;
  onOpen(): void;
}): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const navigation = useNavigation();
  const lastDraftId = useWatchedPart(
    useWorkspace().drafts,
    ({drafts}) => drafts.find(draft => draft.form.id === form.id)?.id,
  );

  const fillable = canFill(form);

  function open(draftId?: string): void {
    Keyboard.dismiss();
    navigation.navigate('FillForm', {templateId: form.id, draftId});
    onOpen();
  }

  return (
    <View className="rounded-2xl bg-card">
      <Touchable
        className="flex-row items-center gap-3 rounded-2xl p-4"
        onPress={() => open()}>
        {fillable ? (
          <FormIcon icon={form.icon} />
        ) : (
          <IconDisc as={CircleArrowUp} fill="high" />
        )}
        <View className="flex-1">
          <Text variant="heading">{form.name}</Text>
          <Text variant="detail" tone="soft" numberOfLines={3}>
            {fillable
              ? form.description ||
                t('questions', {count: shownFields(form.fields, {}).length})
              : t('common:update.fill')}
          </Text>
        </View>
        <Icon as={ChevronRight} />
      </Touchable>
      {lastDraftId !== undefined && (
        <Button
          label={t('continueDraft')}
          icon={Pencil}
          fill="tint"
          shape="small"
          className="mx-4 mb-4"
          onPress={() => open(lastDraftId)}
        />
      )}
    </View>
  );
}
