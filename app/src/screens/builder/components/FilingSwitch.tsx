import {isSerious, type Priority} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../../components/inputs/SwitchRow';

interface FilingSwitchProps {
  priority: Priority;
  /** Some answer on the form is a concern. */
  canFail: boolean;
  value: boolean;
  onChange(filesItself: boolean): void;
}

export function FilingSwitch({
  priority,
  canFail,
  ...control
}: FilingSwitchProps): ReactNode {
  const {t} = useTranslation('builder');
  const effect = canFail ? 'filing.hint' : 'filing.noFlags';
  return (
    <SwitchRow
      title={t('filing.title')}
      detail={t(isSerious(priority) ? 'filing.serious' : effect)}
      {...control}
    />
  );
}
