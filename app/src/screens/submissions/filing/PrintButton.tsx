import Printer from 'lucide-react-native/icons/printer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components/basics/Button';
import type {Printing} from './usePrinting';

export function PrintButton({
  printing,
  round,
}: {
  printing: Printing;
  round: boolean;
}): ReactNode {
  const {t} = useTranslation('submissions');
  const button = {
    icon: Printer,
    label: t('filing.print'),
    disabled: !printing.isPossible,
    onPress: printing.start,
  };
  return round ? (
    <IconButton {...button} />
  ) : (
    <Button fill="card" shape="small" {...button} />
  );
}
