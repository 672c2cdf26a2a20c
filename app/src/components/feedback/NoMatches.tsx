import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../layout/Card';
import {Text} from '../basics/Text';

export function NoMatches({query}: {query: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <Text tone="soft">{t('noMatches', {query})}</Text>
    </Card>
  );
}
