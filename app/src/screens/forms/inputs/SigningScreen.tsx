import {useMutation} from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton} from '../../../components/basics/Button';
import {COLUMN} from '../../../components/layout/column';
import {FieldError} from '../../../components/inputs/Labelled';
import {Overlay} from '../../../components/dialogs/Overlay';
import {Heading, Text} from '../../../components/basics/Text';
import {useDevice} from '../../../contexts/DeviceContext';
import {useBrowserBack} from '../../../hooks/ui/useBrowserBack';
import type {LooseImage, SignaturePadHandle} from '../../../device/ports';

interface SigningScreenProps {
  title: string;
  keep(signature: LooseImage): Promise<void>;
  onDismiss(): void;
}

/** Fills the screen and has nothing that scrolls, so a stroke can only draw. */
export function SigningScreen({
  title,
  keep,
  onDismiss,
}: SigningScreenProps): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const {SignaturePad} = useDevice().views;
  const insets = useSafeAreaInsets();
  const pad = useRef<SignaturePadHandle>(null);
  useBrowserBack(onDismiss);
  const finish = useMutation({
    async mutationFn() {
      const signature = await pad.current?.read();
      if (!signature) return 'empty';
      await keep(signature);
      onDismiss();
      return 'kept';
    },
  });

  return (
    <Overlay title={title} className="bg-page" onDismiss={onDismiss}>
      <View
        className={`${COLUMN} flex-1 gap-2.5 py-3`}
        style={{marginTop: insets.top, marginBottom: insets.bottom}}>
        <View className="flex-row items-center gap-2.5 rounded-2xl bg-card p-2.5">
          <IconButton
            icon={X}
            label={t('common:actions.cancel')}
            onPress={onDismiss}
          />
          <Heading className="flex-1" numberOfLines={3}>
            {title}
          </Heading>
        </View>
        <View className="flex-1 justify-center gap-2.5">
          <View className="max-h-[360px] flex-1 overflow-hidden rounded-2xl border-2 border-action bg-white">
            <SignaturePad
              ref={pad}
              label={t('signature.pad')}
              onStroke={finish.reset}
            />
          </View>
          <Text tone="soft" className="text-center">
            {t('signature.hint')}
          </Text>
        </View>
        {/* Keeps its room, so the pad does not move between two strokes. */}
        <View className="min-h-10 justify-end">
          {finish.data === 'empty' && (
            <FieldError message={t('signature.empty')} />
          )}
          {finish.isError && <FieldError message={t('signature.failed')} />}
        </View>
        <View className="flex-row gap-2">
          <Button
            label={t('common:actions.clear')}
            fill="card"
            className="flex-1"
            onPress={() => pad.current?.clear()}
          />
          <Button
            label={t('common:actions.done')}
            className="flex-1"
            busy={finish.isPending}
            onPress={() => finish.mutate()}
          />
        </View>
      </View>
    </Overlay>
  );
}
