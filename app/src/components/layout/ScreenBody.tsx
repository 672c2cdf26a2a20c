import type {ReactNode, Ref} from 'react';
import {type ScrollView, View} from 'react-native';
import {TypingScrollView} from './TypingScrollView';

interface ScreenBodyProps {
  scrolls: boolean;
  scrollRef?: Ref<ScrollView>;
  contentClassName: string;
  children: ReactNode;
}

/** The room under a screen's header. */
export function ScreenBody({
  scrolls,
  scrollRef,
  contentClassName,
  children,
}: ScreenBodyProps): ReactNode {
  if (!scrolls) return <View className="flex-1">{children}</View>;
  return (
    <TypingScrollView
      ref={scrollRef}
      tabIndex={0}
      className="flex-1"
      contentContainerClassName={contentClassName}>
      {children}
    </TypingScrollView>
  );
}
