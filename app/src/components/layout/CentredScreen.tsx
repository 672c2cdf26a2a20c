import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '../basics/Gradient';

/** A narrow column on the gradient, for the screens before the tabs. */
export function CentredScreen({children}: {children?: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-gradient-3">
      <Gradient />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          contentContainerClassName="grow items-center justify-center p-6"
          keyboardShouldPersistTaps="handled">
          <View
            role="main"
            className="w-full max-w-form gap-3"
            style={{marginTop: insets.top, marginBottom: insets.bottom}}>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
