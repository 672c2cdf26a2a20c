import type {Field, FieldType} from '@crewline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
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
import {Text} from '../../../components/basics/Text';
import {dotted} from '../../../lib/lists';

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

export function QuestionSummary({field}: {field: Field}): ReactNode {
  const {t} = useTranslation('builder');
  return (
    <>
      <Text variant="label" numberOfLines={3}>
        {field.label}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon as={ICONS[field.type]} tone="action" size={16} />
        <Text variant="detail" tone="soft" className="flex-1">
          {dotted(
            t(`type.${field.type}`),
            field.required && t('question.required'),
          )}
        </Text>
      </View>
    </>
  );
}
