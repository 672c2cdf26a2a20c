import {useImperativeHandle, useRef, useState, type ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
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

/** The page cuts off ink that no longer fits, so a turned phone shows a larger page, shrunk to its room. */
function pageStyle(room?: LayoutRectangle, inked?: LayoutRectangle): ViewStyle {
  if (!room || !inked) return {flex: 1};
  const page = pageIn(room, inked);
  return {
    width: page.width,
    height: page.height,
    transformOrigin: 'top left',
    transform: [{scale: room.width / page.width}],
  };
}

/** The smallest page of the room's shape that holds the one which was last drawn on. */
function pageIn(room: LayoutRectangle, inked = room): LayoutRectangle {
  const growth = Math.max(
    1,
    inked.width / room.width,
    inked.height / room.height,
  );
  return {...room, width: room.width * growth, height: room.height * growth};
}

export function SignaturePad({
  ref,
  label,
  onStroke,
}: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const readers = useRef<Answer[]>([]);
  const [room, setRoom] = useState<LayoutRectangle>();
  const [inked, setInked] = useState<LayoutRectangle>();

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
    clear() {
      canvas.current?.clearSignature();
      setInked(undefined);
    },
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
      <View style={pageStyle(room, inked)}>
        <SignatureCanvas
          ref={canvas}
          imageType="image/png"
          penColor="black"
          backgroundColor="white"
          minWidth={1}
          maxWidth={3}
          webStyle={BARE_CANVAS}
          onEnd={() => {
            setInked(room && pageIn(room, inked));
            onStroke();
          }}
          onOK={uri => answer({uri})}
          onEmpty={() => answer(null)}
        />
      </View>
    </View>
  );
}
