import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FieldError} from '../../../components/inputs/Labelled';
import {TextBox, type TextBoxProps} from '../../../components/inputs/TextField';
import {useAnnouncement} from '../../../hooks/ui/useAnnouncement';

/** A text box on the gradient. Its error gets a ground of its own, to keep its contrast. */
export function PillField({
  error,
  ...box
}: TextBoxProps & {error: string | undefined}): ReactNode {
  useAnnouncement(error && `${box.label}: ${error}`);
  return (
    <View className="gap-1.5">
      <TextBox
        on="gradient"
        placeholder={box.label}
        invalid={Boolean(error)}
        {...box}
      />
      {Boolean(error) && (
        <View className="mx-3 rounded-2xl bg-card px-3 py-1.5">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
