import type {Problems} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {showToast} from '../../../components/feedback/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useRejoinSubmit} from '../../../hooks/data/useDrafts';
import {useKeepOpen} from '../../../hooks/words/useKeepOpen';
import type {ScreenProps} from '../../../navigation/routes';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useReadInputs} from './useReadInputs';

/** Long enough for Saved to be seen. */
const LINGER_MS = 300;
/** A save is usually quicker, and drawing a spinner would only delay its confirmation. */
const BUSY_AFTER_MS = 250;

export interface Submitting {
  submit(): Promise<void>;
  /** `failed`: the device could not store the report. */
  state: 'idle' | 'busy' | 'failed' | 'saved';
  /** Why the last try was refused. A new object for each refusal. */
  refused: Problems | undefined;
}

export function useSubmit(editor: DraftEditor): Submitting {
  const {t} = useTranslation('forms');
  const navigation = useNavigation<ScreenProps<'FillForm'>['navigation']>();
  const {live} = useWorkspace();
  const keepOpen = useKeepOpen();
  const read = useReadInputs();
  const [state, setState] = useState<Submitting['state']>('idle');
  const [refused, setRefused] = useState<Problems>();

  useEffect(() => {
    if (state !== 'saved') return undefined;
    const timer = setTimeout(
      () => navigation.popTo('Tabs', {screen: 'Home'}),
      LINGER_MS,
    );
    return () => clearTimeout(timer);
  }, [state, navigation]);

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    const slow = setTimeout(() => setState('busy'), BUSY_AFTER_MS);
    const result = await editor.submit(read).catch(() => undefined);
    clearTimeout(slow);
    if (!result) {
      setState('failed');
      AccessibilityInfo.announceForAccessibility(t('submit.failed'));
    } else if ('problems' in result) {
      setState('idle');
      setRefused(result.problems);
      AccessibilityInfo.announceForAccessibility(
        t('submit.problems', {count: Object.keys(result.problems).length}),
      );
    } else {
      const isLive = live.get() === 'live';
      const news = isLive ? t('submit.sending') : keepOpen(t('submit.queued'));
      if (result.lacking) showToast(`${news} ${t('submit.lacking')}`, 'error');
      else showToast(news, isLive ? 'success' : 'unsent');
      setState('saved');
    }
  }

  useRejoinSubmit(editor, submit);

  return {submit, state, refused};
}
