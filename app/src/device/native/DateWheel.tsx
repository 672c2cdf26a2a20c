import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import type {DateWheelProps} from '../ports';

export function DateWheel({
  mode,
  value,
  maximum,
  onChange,
}: DateWheelProps): ReactNode {
  const {i18n} = useTranslation();
  const {scheme, colors} = useTheme();
  return (
    <View className="items-center">
      <DateTimePicker
        display="spinner"
        mode={mode === 'dateTime' ? 'datetime' : mode}
        value={value}
        maximumDate={maximum}
        locale={i18n.language}
        themeVariant={scheme}
        textColor={colors.text}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}
