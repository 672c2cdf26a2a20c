import type {SmallCopy} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../basics/Text';

interface SmallCopyNoteProps {
  ids: readonly string[];
  smallCopies: readonly SmallCopy[] | undefined;
  className?: string;
}

/** Says which of these photos are there only in small, and whether more is to be expected. */
export function SmallCopyNote({
  ids,
  smallCopies = [],
  className,
}: SmallCopyNoteProps): ReactNode {
  const {t} = useTranslation('submissions');
  const small = smallCopies.filter(({key}) => ids.includes(key));
  const coming = small.filter(({fullSizeComing}) => fullSizeComing).length;
  const missing = small.length - coming;
  const sentences = [
    coming > 0 && t('smallCopy.coming', {count: coming}),
    missing > 0 && t('smallCopy.missing', {count: missing}),
  ];
  return (
    small.length > 0 && (
      <Text variant="detail" tone="soft" className={className}>
        {sentences.filter(Boolean).join(' ')}
      </Text>
    )
  );
}
