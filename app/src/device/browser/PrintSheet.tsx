import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {createPortal, flushSync} from 'react-dom';
import type {Filing} from '../ports';
import './printSheet.css';

export const onPrint: Filing['onPrint'] = listener => {
  const listening = new AbortController();
  const {signal} = listening;
  window.addEventListener(
    'keydown',
    event => {
      const isCommand =
        (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey;
      if (!isCommand || event.key.toLowerCase() !== 'p') return;
      event.preventDefault();
      listener('shortcut');
    },
    // A text box keeps its keys from bubbling.
    {signal, capture: true},
  );
  window.addEventListener(
    'beforeprint',
    () => flushSync(() => listener('menu')),
    {signal},
  );
  return () => listening.abort();
};

export const PrintSheet: Filing['PrintSheet'] = ({
  children,
  title,
  ready,
  onDone,
}) => {
  const finish = useEffectEvent(onDone);

  useLayoutEffect(() => {
    // The title names a saved PDF, and stands at the foot of each page.
    const screenTitle = document.title;
    document.title = title;
    const {style} = document.documentElement;
    style.setProperty('--sheet-title', `"${CSS.escape(title)}"`);
    const afterPrint = (): void => finish();
    window.addEventListener('afterprint', afterPrint);
    return () => {
      window.removeEventListener('afterprint', afterPrint);
      document.title = screenTitle;
      style.removeProperty('--sheet-title');
    };
  }, [title]);

  useEffect(() => {
    if (!ready) return;
    // The dialog blocks the page, so React finishes its work first.
    const opening = setTimeout(() => window.print());
    return () => clearTimeout(opening);
  }, [ready]);

  return createPortal(
    <div className="print-sheet">{children}</div>,
    document.body,
  );
};
