import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../contexts/DeviceContext';
import {Button} from '../basics/Button';
import type {Fill} from '../basics/fills';
import {Text} from '../basics/Text';
import {FieldError} from '../inputs/Labelled';

/** Gets a person's words out of Crewline, by the system's share sheet or else the clipboard. */
export function ShareWords({
  text,
  fill = 'tint',
}: {
  text: string;
  fill?: Fill;
}): ReactNode {
  const {t} = useTranslation(['outbox', 'common']);
  const {shareText} = useDevice();
  const sharing = useMutation({mutationFn: () => shareText(text)});
  return (
    <>
      <Button
        icon={Share2}
        fill={fill}
        shape="small"
        label={t('share.action')}
        onPress={() => sharing.mutate()}
      />
      {sharing.data === 'copied' && (
        <Text role="status" variant="detail" tone="soft">
          {t('share.copied')}
        </Text>
      )}
      {sharing.isError && <FieldError message={t('common:errors.unknown')} />}
    </>
  );
}
