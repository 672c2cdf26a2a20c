import {useEffect, useImperativeHandle, type Ref} from 'react';
import {phoneState} from './state';

/** The page that react-native-signature-canvas loads into its web view. */
export const page = phoneState(() => ({
  ink: '',
  frozen: false,
  post: (_message: string): void => {},
}));

export function sign(ink: string): void {
  page.post('BEGIN');
  page.ink += ink;
  page.post('END');
}

function injectJavaScript(script: string): void {
  if (page.frozen) return;
  if (script.startsWith('clearSignature(')) page.ink = '';
  if (script.startsWith('readSignature('))
    page.post(page.ink ? `data:image/png;base64,${btoa(page.ink)}` : 'EMPTY');
}

export function WebView({
  ref,
  onMessage,
}: {
  ref: Ref<{injectJavaScript(script: string): void}>;
  onMessage(event: {nativeEvent: {data: string}}): void;
}): null {
  useImperativeHandle(ref, () => ({injectJavaScript}));
  useEffect(() => {
    page.post = data => onMessage({nativeEvent: {data}});
  });
  return null;
}
