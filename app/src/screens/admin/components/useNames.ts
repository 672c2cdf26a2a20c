import {useTranslation} from 'react-i18next';

const MOST_NAMES = 6;

/** "Jo Park, Ravi Nair", ending in a count if there are many. */
export function useNames(): (named: readonly {name: string}[]) => string {
  const {t} = useTranslation('admin');
  return named => {
    const names = named
      .slice(0, MOST_NAMES)
      .map(({name}) => name)
      .join(', ');
    const more = named.length - MOST_NAMES;
    return more > 0 ? t('unit.andMore', {names, more}) : names;
  };
}
