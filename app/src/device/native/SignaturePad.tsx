import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {LooseImage, SignaturePadProps} from '../ports';
import {shrink} from './photos';

/** The screen has its own frame and buttons. */
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body {border: none; box-shadow: none}
  .m-signature-pad--footer {display: none}`;

/** A web view that is loading, or that the system has ended, never answers. */
const ANSWER_TIMEOUT_MS = 10_000;

/** The canvas has the screen's pixels, which can be more than the server takes. */
const SIGNATURE_SIZE = {longEdgePx: 1200, quality: 1};

type Answer = (image: LooseImage | null) => void;

export function SignaturePad({
  ref,
  label,
  onStroke,
}: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const readers = useRef<Answer[]>([]);

  const answer: Answer = image =>
    readers.current.splice(0).forEach(reader => reader(image));

  function askCanvas(): Promise<LooseImage | null> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error('The signature pad did not answer')),
        ANSWER_TIMEOUT_MS,
      );
      readers.current.push(image => {
        clearTimeout(timer);
        resolve(image);
      });
      // The page wipes its white whenever it sizes an empty canvas. These two draw it all again, ground first.
      canvas.current?.undo();
      canvas.current?.redo();
      canvas.current?.readSignature();
    });
  }

  useImperativeHandle(ref, () => ({
    async read() {
      const drawn = await askCanvas();
      return drawn && shrink(drawn, SIGNATURE_SIZE, 'PNG');
    },
    clear: () => canvas.current?.clearSignature(),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      <SignatureCanvas
        ref={canvas}
        imageType="image/png"
        penColor="black"
        backgroundColor="white"
        minWidth={1}
        maxWidth={3}
        webStyle={BARE_CANVAS}
        onEnd={onStroke}
        onOK={uri => answer({uri})}
        onEmpty={() => answer(null)}
      />
    </View>
  );
}
