import FileX from 'lucide-react-native/icons/file-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {salvage} from '../../core/outbox/storage/salvage';
import type {Damaged} from '../../core/collection';
import {DiscardDialog} from '../dialogs/DiscardDialog';
import {IconDisc} from '../basics/Icon';
import {Labelled} from '../inputs/Labelled';
import {ListRow} from '../layout/ListRow';
import {Text} from '../basics/Text';

interface DamagedRowProps {
  entry: Damaged;
  discard(id: string): Promise<void>;
}

/** A draft or an outbox item that storage has spoiled. Its owner can read what is left before it goes. */
export function DamagedRow({
  entry: {id, text},
  discard,
}: DamagedRowProps): ReactNode {
  const {t} = useTranslation('outbox');
  const [open, setOpen] = useState(false);
  const {form, words} = salvage(text);
  return (
    <>
      <ListRow
        leading={<IconDisc as={FileX} fill="high" />}
        title={form ? t('damaged.named', {form}) : t('damaged.title')}
        detail={t('damaged.detail')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DiscardDialog
          title={t('damaged.ask')}
          message={t('damaged.message')}
          done={t('discard.done')}
          discard={() => discard(id)}
          onClose={() => setOpen(false)}>
          <Labelled label={t('damaged.remains')}>
            <Text
              selectable
              variant="detail"
              className="rounded-xl bg-page p-3">
              {words}
            </Text>
          </Labelled>
        </DiscardDialog>
      )}
    </>
  );
}
