import {CHANNELS, type Channel} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/basics/Chip';
import {toggled} from '../../../lib/lists';

interface ChannelChipsProps {
  chosen: Channel[];
  refused: boolean;
  onChange(channels: Channel[]): void;
}

export function ChannelChips({
  chosen,
  refused,
  onChange,
}: ChannelChipsProps): ReactNode {
  const {t} = useTranslation(['rules', 'common']);
  return (
    <ChipGroup
      label={t('channels.label')}
      hint={t('channels.hint')}
      error={
        refused && chosen.length === 0 ? t('channels.required') : undefined
      }
      values={CHANNELS}
      labelOf={channel => t(`common:channel.${channel}`)}
      chosen={chosen}
      onPress={channel => onChange(toggled(chosen, channel))}
    />
  );
}
