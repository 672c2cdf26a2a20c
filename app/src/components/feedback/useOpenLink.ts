import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {showToast} from './Toasts';

/** Hands a number, an address or a place to another app. A shared tablet may have none for it. */
export function useOpenLink(): (url: string) => void {
  const {t} = useTranslation('submissions');
  return url =>
    void Linking.openURL(url).catch(() => showToast(t('toast.noApp'), 'error'));
}
