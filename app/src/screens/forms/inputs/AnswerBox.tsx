import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TextBox, type TextBoxProps} from '../../../components/inputs/TextField';

/**
 * At each keystroke Chrome's autofill reads every box of the same `<form>`, and takes all that have
 * none for one form. In a form of its own, typing costs the same however many questions there are.
 */
export function AnswerBox(box: TextBoxProps): ReactNode {
  return (
    <View role="form">
      <TextBox
        autoComplete="off"
        enterKeyHint={box.multiline ? undefined : 'done'}
        {...box}
      />
    </View>
  );
}
