import {expect, test} from 'vitest';
import type {Props, View} from '../host/views';
import {faultsIn} from './faults';
import {createLayOut} from './layOut';

const STYLED = {fontFamily: 'Rubik-Regular', fontSize: 16, color: 0xff000000};

const view = (type: string, props: Props, ...children: View[]): View => ({
  tag: 0,
  type,
  props,
  children,
});
const box = (props: Props, ...children: View[]) =>
  view('RCTView', props, ...children);
const text = (words: string, props: Props = STYLED) =>
  view('RCTText', props, view('RCTRawText', {text: words}));
const faultsAt = (textScale: number, content: View) =>
  faultsIn(createLayOut(textScale)([box({paddingTop: 40}, content)])).join();

test.each([
  [
    'overflows at the right',
    box({flexDirection: 'row'}, text('Acknowledge'), text('Escalate to base')),
  ],
  ['breaks inside "Acknowledge"', box({width: 150}, text('Acknowledge'))],
  ['is cut off', text('Close', {...STYLED, height: 24})],
  ['is under a system bar', box({paddingTop: 630}, text('Close'))],
  [
    'scrolls in a height of 30',
    view(
      'RCTScrollView',
      {height: 30, overflow: 'scroll'},
      box({}, text('Close')),
    ),
  ],
])(
  'what fits at the normal size is found when it %s at double',
  (fault, content) => {
    expect(faultsAt(1, content)).toBe('');
    expect(faultsAt(2, content)).toContain(fault);
  },
);

test.each(['fontFamily', 'fontSize', 'color'])(
  'text with no %s is unstyled, in a modal too',
  name => {
    const bare = box(
      {padding: 40},
      text('Close', {...STYLED, [name]: undefined}),
    );
    expect(faultsAt(1, view('RCTModalHostView', {}, bare))).toContain(
      'is unstyled',
    );
  },
);
