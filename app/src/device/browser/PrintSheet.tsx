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
    // The title heads each page, and names a saved PDF.
    const screenTitle = document.title;
    document.title = title;
    const afterPrint = (): void => finish();
    window.addEventListener('afterprint', afterPrint);
    // The dialog blocks the page, so React finishes its work first.
    const opening = setTimeout(() => window.print());
    return () => {
      clearTimeout(opening);
      window.removeEventListener('afterprint', afterPrint);
      document.title = screenTitle;
    };
  }, [ready, title]);

  return createPortal(
    <div className="print-sheet">{children}</div>,
    document.body,
  );
};
