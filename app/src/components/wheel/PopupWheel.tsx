import {isSkippedTime, type WheelMode} from '@crewline/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../basics/Button';
import {Dialog} from '../dialogs/Dialog';
import {FieldError} from '../inputs/Labelled';
import {SelectBox} from '../inputs/SelectField';
import {usePresent} from './usePresent';
import {useWheelWords} from './useWheelWords';
import {Wheel} from './Wheel';

export interface PopupWheelProps {
  mode: WheelMode;
  label: string;
  value: string | undefined;
  onChange(value: string | undefined): void;
  placeholder?: string;
  invalid?: boolean;
}

/** Nothing is set until Done. */
function WheelDialog({
  mode,
  label,
  value,
  onChange,
  onDismiss,
}: PopupWheelProps & {onDismiss(): void}): ReactNode {
  const {t} = useTranslation();
  const present = usePresent(mode);
  const [shown, setShown] = useState(value ?? present.read);

  function finish(chosen: string | undefined): void {
    onDismiss();
    onChange(chosen);
  }

  return (
    <Dialog
      title={label}
      onDismiss={onDismiss}
      footer={
        <>
          {value !== undefined && (
            <Button
              label={t('actions.clear')}
              fill="tint"
              className="grow"
              onPress={() => finish(undefined)}
            />
          )}
          <Button
            label={t('actions.done')}
            className="grow"
            onPress={() => finish(shown)}
          />
        </>
      }>
      {/* Above the wheel, which would move under the thumb if the dialog grew below it. */}
      {isSkippedTime(shown) && (
        <FieldError message={t('problems.skipped_time')} />
      )}
      <Wheel mode={mode} value={shown} reach={2} onChange={setShown}>
        <Button
          label={present.label}
          fill="tint"
          shape="small"
          className="ml-auto"
          onPress={() => setShown(present.read())}
        />
      </Wheel>
    </Dialog>
  );
}

/** Shows a date or time, and opens the wheel in a dialog. */
export function PopupWheel(props: PopupWheelProps): ReactNode {
  const {mode, label, value, placeholder, invalid} = props;
  const {t} = useTranslation('forms');
  const words = useWheelWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        summary={value === undefined ? '' : words.value(mode, value)}
        placeholder={placeholder ?? t(`wheel.choose.${mode}`)}
        icon={mode === 'time' ? Clock : Calendar}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && <WheelDialog {...props} onDismiss={() => setOpen(false)} />}
    </>
  );
}
