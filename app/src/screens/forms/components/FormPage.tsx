import type {Problems} from '@crewline/domain';
import {memo, useCallback, useRef, useState, type ReactNode} from 'react';
import {type ScrollView, View} from 'react-native';
import {TypingScrollView} from '../../../components/layout/TypingScrollView';
import {createStore} from '../../../api/store';
import {INNER_CONTENT} from '../../../components/layout/InnerScreen';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {Reading} from '../hooks/useReading';
import {DiscardDraft} from './DiscardDraft';
import {FormIntro} from './FormIntro';
import {PageOffset} from './PageOffset';
import {Questions} from './Questions';
import {Readers} from './Readers';
import {UnitPicker} from './UnitPicker';

interface FormPageProps {
  editor: DraftEditor;
  reading: Reading;
  refused: Problems | undefined;
}

export const FormPage = memo(function FormPage(
  props: FormPageProps,
): ReactNode {
  const {editor} = props;
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const [offset] = useState(() => createStore(0));

  const reveal = useCallback((card: View) => {
    if (!page.current) return;
    card.focus();
    card.measureLayout(page.current, (_x, y) =>
      scroller.current?.scrollTo({y, animated: false}),
    );
  }, []);

  return (
    <TypingScrollView
      ref={scroller}
      className="flex-1 web:[contain:strict]"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => offset.set(nativeEvent.contentOffset.y)}>
      <View ref={page} collapsable={false} className={INNER_CONTENT}>
        <UnitPicker editor={editor} />
        <FormIntro editor={editor} />
        <PageOffset value={offset}>
          <Questions {...props} onInput={editor.setInput} reveal={reveal} />
        </PageOffset>
        <Readers editor={editor} />
        <DiscardDraft editor={editor} />
      </View>
    </TypingScrollView>
  );
});
