import type {ReactNode} from 'react';
import {Labelled, type LabelledProps} from '../inputs/Labelled';
import {PopupWheel, type PopupWheelProps} from './PopupWheel';

type DateFieldProps = LabelledProps &
  Pick<PopupWheelProps, 'value' | 'onChange' | 'placeholder'>;

/** A labelled date, such as `2027-03-01`. */
export function DateField({
  value,
  onChange,
  placeholder,
  ...labelled
}: DateFieldProps): ReactNode {
  return (
    <Labelled {...labelled}>
      <PopupWheel
        mode="date"
        label={labelled.label}
        value={value}
        placeholder={placeholder}
        invalid={Boolean(labelled.error)}
        onChange={onChange}
      />
    </Labelled>
  );
}
