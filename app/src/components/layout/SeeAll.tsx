import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button';

/** Across from a card's title, it opens the list whose first rows the card shows. */
export function SeeAll({
  title,
  onPress,
}: {
  title: string;
  onPress(): void;
}): ReactNode {
  const {t} = useTranslation('home');
  return (
    <Button
      fill="none"
      shape="small"
      className="-my-3 -mr-4"
      label={t('seeAll')}
      aria-label={`${t('seeAll')}: ${title}`}
      onPress={onPress}
    />
  );
}
