import type {Field, FieldType} from '@crewline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signature from 'lucide-react-native/icons/signature';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text, type Tone} from '../../../components/basics/Text';
import {FieldError} from '../../../components/inputs/Labelled';
import {dotted} from '../../../lib/lists';
import {useQuestionWords} from './useQuestionWords';

const ICONS: Record<FieldType, LucideIcon> = {
  text: Type,
  longText: TextAlignStart,
  number: Hash,
  yesNo: ToggleLeft,
  singleChoice: CircleDot,
  multiChoice: ListChecks,
  date: Calendar,
  time: Clock,
  dateTime: CalendarClock,
  photo: Camera,
  location: MapPin,
  signature: Signature,
  scale: HeartPulse,
};

function Note({
  icon,
  tone,
  text,
}: {
  icon: LucideIcon;
  tone: Tone;
  text: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon as={icon} tone={tone} size={16} />
      <Text variant="detail" tone="soft" numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export interface QuestionSummaryProps {
  field: Field;
  /** The question that it follows. */
  source: Field | undefined;
  isStranded?: boolean;
}

export function QuestionSummary({
  field,
  source,
  isStranded,
}: QuestionSummaryProps): ReactNode {
  const {t} = useTranslation('builder');
  const words = useQuestionWords();
  const {flagged = [], showIf} = field;
  return (
    <>
      <Text variant="label" numberOfLines={3}>
        {field.label}
      </Text>
      <Note
        icon={ICONS[field.type]}
        tone="action"
        text={dotted(
          t(`type.${field.type}`),
          field.required && t('question.required'),
        )}
      />
      {flagged.length > 0 && (
        <Note
          icon={Flag}
          tone="error"
          text={t('questions.flags', {
            answers: flagged.map(one => words.answer(field, one)).join(', '),
          })}
        />
      )}
      {showIf && (
        <Note
          icon={CornerDownRight}
          tone="action"
          text={words.condition(showIf, source)}
        />
      )}
      {isStranded && <FieldError message={t('showIf.neverMet')} />}
    </>
  );
}
