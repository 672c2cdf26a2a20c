import {FORM_ICONS, type FormIcon} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {Labelled} from '../../../components/inputs/Labelled';
import {drawingOf} from '../../../components/records/FormIcon';

interface IconPickerProps {
  chosen: FormIcon | undefined;
  onPress(icon: FormIcon): void;
}

export function IconPicker({chosen, onPress}: IconPickerProps): ReactNode {
  const {t} = useTranslation('builder');
  return (
    <Labelled label={t('form.icon')}>
      <View
        role="radiogroup"
        aria-label={t('form.icon')}
        className="flex-row flex-wrap gap-2">
        {FORM_ICONS.map(icon => (
          <IconButton
            key={icon}
            role="radio"
            aria-checked={icon === chosen}
            icon={drawingOf(icon)}
            label={t(`icon.${icon}`)}
            fill={icon === chosen ? 'action' : 'page'}
            onPress={() => onPress(icon)}
          />
        ))}
      </View>
    </Labelled>
  );
}
