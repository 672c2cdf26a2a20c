import {useEffect, useEffectEvent} from 'react';
import {createPortal} from 'react-dom';
import type {Filing} from '../ports';
import './printSheet.css';

export const PrintSheet: Filing['PrintSheet'] = ({
  children,
  title,
  ready,
  onDone,
}) => {
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (!ready) return;
    // The title names a saved PDF, and stands at the foot of each page.
    const screenTitle = document.title;
    document.title = title;
    const {style} = document.documentElement;
    style.setProperty('--sheet-title', `"${CSS.escape(title)}"`);
    const afterPrint = (): void => finish();
    window.addEventListener('afterprint', afterPrint);
    // The dialog blocks the page, so React finishes its work first.
    const opening = setTimeout(() => window.print());
    return () => {
      clearTimeout(opening);
      window.removeEventListener('afterprint', afterPrint);
      document.title = screenTitle;
      style.removeProperty('--sheet-title');
    };
  }, [ready, title]);

  return createPortal(
    <div className="print-sheet">{children}</div>,
    document.body,
  );
};
