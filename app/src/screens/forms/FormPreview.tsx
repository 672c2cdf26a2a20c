import type {TemplateContent} from '@crewline/domain';
import {useCallback, useLayoutEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStore} from '../../api/store';
import type {Entered} from '../../core/outbox/drafts/readDraft';
import {Description} from './components/FormIntro';
import {Questions} from './components/Questions';
import {useReading} from './hooks/useReading';

/** A form as a worker gets it. Answers show their advice and follow-ups, and nothing is stored or sent. */
export function FormPreview({
  form,
}: {
  form: Pick<TemplateContent, 'description' | 'fields'>;
}): ReactNode {
  const [tried] = useState(() =>
    createStore<{draft: Entered}>({draft: {form, inputs: {}}}),
  );
  useLayoutEffect(
    () => tried.set({draft: {...tried.get().draft, form}}),
    [tried, form],
  );
  const setInput = useCallback(
    (key: string, input: unknown) => {
      const {draft} = tried.get();
      tried.set({draft: {...draft, inputs: {...draft.inputs, [key]: input}}});
    },
    [tried],
  );
  return (
    <View className="gap-2.5">
      <Description text={form.description} />
      <Questions reading={useReading(tried)} onInput={setInput} />
    </View>
  );
}
