import type {TemplateContent} from '@crewline/domain';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/basics/Button';
import {PinnedHeading, Text} from '../../../components/basics/Text';
import {Overlay} from '../../../components/dialogs/Overlay';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {useBrowserBack} from '../../../hooks/ui/useBrowserBack';
import {FormPreview} from '../../forms/FormPreview';

/** About a phone's width, on a desk too. */
const COLUMN = 'w-full max-w-dialog self-center px-3';

interface PreviewScreenProps {
  form: TemplateContent;
  onDismiss(): void;
}

/** The form as a worker would get it, with the edits that are not saved yet. */
export function PreviewScreen({
  form,
  onDismiss,
}: PreviewScreenProps): ReactNode {
  const {t} = useTranslation('builder');
  const insets = useSafeAreaInsets();
  useBrowserBack(onDismiss);
  return (
    <Overlay
      title={t('preview.open')}
      className="bg-page"
      onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={`${COLUMN} pb-2.5 pt-3`}
          style={{marginTop: insets.top}}>
          <View className="flex-row items-center gap-2.5 rounded-2xl bg-card p-2.5">
            <IconButton
              icon={X}
              label={t('preview.close')}
              onPress={onDismiss}
            />
            <View className="flex-1">
              <PinnedHeading level={1} numberOfLines={2}>
                {form.name.trim() || t('preview.open')}
              </PinnedHeading>
              <Text variant="detail" tone="soft" maxFontSizeMultiplier={1.5}>
                {t('preview.hint')}
              </Text>
            </View>
          </View>
        </View>
        <ScreenBody scrolls contentClassName={`${COLUMN} pb-6`}>
          <FormPreview form={form} />
        </ScreenBody>
        <View style={{height: insets.bottom}} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
