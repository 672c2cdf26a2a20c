import type {ComponentProps, ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const VARIANTS = {
  brand: 'font-rubik-bold text-4xl',
  figure: 'font-rubik-semibold text-3xl',
  title: 'font-rubik-semibold text-2xl',
  heading: 'font-rubik-medium text-lg/6',
  label: 'font-rubik-medium text-base/[1.375rem]',
  body: 'font-rubik text-base/[1.375rem]',
  detail: 'font-rubik text-sm',
  detailLabel: 'font-rubik-medium text-sm',
  caption: 'font-rubik text-xs',
  captionLabel: 'font-rubik-medium text-xs',
};

const TONES = {
  text: 'text-text',
  soft: 'text-soft',
  action: 'text-action',
  error: 'text-error',
  'on-action': 'text-on-action',
  'on-critical': 'text-on-critical',
  'on-high': 'text-on-high',
  'on-medium': 'text-on-medium',
  'on-low': 'text-on-low',
  'on-done': 'text-on-done',
};

/** As on a phone, a word that is wider than its room breaks. */
const MAY_BREAK = 'web:![overflow-wrap:anywhere]';

/** A colour for text and icons. */
export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'text',
  className = '',
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone]} ${MAY_BREAK} ${className}`}
      {...rest}
    />
  );
}

export function Heading({
  level = 2,
  ...rest
}: TextProps & {level?: 1 | 2 | 3}): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

/** One that never scrolls away, and so grows less than other text. */
export function PinnedHeading({
  className = '',
  ...rest
}: ComponentProps<typeof Heading>): ReactNode {
  return (
    <Heading
      maxFontSizeMultiplier={1.5}
      className={`web:!text-[length:min(1.125rem,27px)] web:!leading-[1.3333] ${className}`}
      {...rest}
    />
  );
}
