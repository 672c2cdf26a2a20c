import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {DateWheelProps} from '../ports';

export function DateWheel({
  mode,
  value,
  maximum,
  language,
  scheme,
  textColor,
  onChange,
}: DateWheelProps): ReactNode {
  return (
    <View className="items-center">
      <DateTimePicker
        display="spinner"
        mode={mode === 'dateTime' ? 'datetime' : mode}
        value={value}
        maximumDate={maximum}
        locale={language}
        themeVariant={scheme}
        textColor={textColor}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}
