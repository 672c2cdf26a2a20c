import {
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

const MARGIN_PX = 16;

/** For pages with long answers. When the keyboard takes its room, iOS alone leaves a multiline box under it. */
export function TypingScrollView({
  ref,
  onScroll,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollView>}): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current!, []);

  function revealFocused(room: number): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN_PX - room);
        if (y > offset.current) scroller.current?.scrollTo({y});
      },
    );
  }

  const onIos: ScrollViewProps = {
    innerViewRef: content,
    onLayout: ({nativeEvent}) => revealFocused(nativeEvent.layout.height),
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
      onScroll?.(event);
    },
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === 'ios' ? onIos : {onScroll})}
    />
  );
}
