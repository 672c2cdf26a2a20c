import {
  LIMITS,
  positionIn,
  type LocationAnswer,
  type Position,
} from '@crewline/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ignore} from '../../../api/store';
import {Button} from '../../../components/basics/Button';
import {IconDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useDevice} from '../../../contexts/DeviceContext';
import {usePositionWords} from '../../../hooks/words/usePositionWords';
import {ClearButton, Question} from '../components/Question';
import {useLocate} from '../hooks/useLocate';
import type {InputProps} from './inputProps';
import {LimitedText} from './LimitedText';

function Fix({position}: {position: Position}): ReactNode {
  const {coordinates, accuracy} = usePositionWords(position);
  return (
    <View role="status">
      <ListRow
        leading={<IconDisc as={MapPin} fill="done" />}
        title={coordinates}
        detail={accuracy}
      />
    </View>
  );
}

export function LocationInput({
  question,
  input,
  onChange,
  editor,
}: InputProps): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const {permissions} = useDevice();
  const answer = (input ?? {}) as LocationAnswer;
  const position = positionIn(answer);
  const {state, locate} = useLocate(editor, question.field.key);
  const failed = state === 'off' || state === 'noFix';

  function action(): string {
    if (failed) return t('common:actions.retry');
    if (state === 'searching') return t('location.searching');
    return t(position ? 'location.update' : 'location.use');
  }

  function describe(description: string): void {
    onChange(
      description ? {...position, description} : (position ?? undefined),
    );
  }

  return (
    <Question
      {...question}
      words={{too_long: t('problems.tooLong', {limit: LIMITS.text})}}
      aside={<ClearButton input={input} onPress={onChange} />}>
      {position && <Fix position={position} />}
      {failed && (
        <View role="status">
          <ListRow
            leading={<IconDisc as={MapPinOff} fill="high" />}
            title={t(`location.${state}.title`)}
            detail={t(`location.${state}.hint`)}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={action()}
          icon={LocateFixed}
          fill="tint"
          busy={state === 'searching'}
          disabled={!editor}
          className="grow"
          onPress={locate}
        />
        {state === 'off' && permissions.openSettings && (
          <Button
            label={t('location.settings')}
            fill="tint"
            className="grow"
            onPress={() => permissions.openSettings?.().catch(ignore)}
          />
        )}
      </View>
      <LimitedText
        label={t('location.describe')}
        placeholder={t('location.describe')}
        limit={LIMITS.text}
        value={answer.description ?? ''}
        onChangeText={describe}
      />
    </Question>
  );
}
