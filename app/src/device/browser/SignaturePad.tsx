import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import Pad from 'signature_pad';
import type {SignaturePadProps} from '../ports';
import {fitStrokes} from './fitStrokes';

const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
const MOST_PIXELS_ACROSS = 1600;

/** Sizing a canvas wipes it, so the strokes are drawn again. */
function fit(canvas: HTMLCanvasElement, pad: Pad): void {
  const {clientWidth, clientHeight} = canvas;
  if (clientWidth === 0 || clientHeight === 0) return;
  const scale = Math.min(
    window.devicePixelRatio,
    MOST_PIXELS_ACROSS / Math.max(clientWidth, clientHeight),
  );
  canvas.width = clientWidth * scale;
  canvas.height = clientHeight * scale;
  const context = canvas.getContext('2d')!;
  // The pad's own background falls short of the edges when the scale is below 1.
  context.fillStyle = pad.backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale, scale);
  pad.fromData(
    fitStrokes(pad.toData(), {width: clientWidth, height: clientHeight}),
  );
}

export function SignaturePad({
  ref,
  label,
  onStroke,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<Pad>(null);
  const reportStroke = useEffectEvent(onStroke);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const pad = new Pad(canvas, {
      penColor: 'black',
      backgroundColor: 'white',
      minWidth: 1,
      maxWidth: 3,
    });
    padRef.current = pad;
    pad.addEventListener('endStroke', () => reportStroke());
    const sizes = new ResizeObserver(() => fit(canvas, pad));
    sizes.observe(canvas);
    return () => {
      sizes.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async read() {
      const pad = padRef.current;
      return !pad || pad.isEmpty() ? null : {uri: pad.toDataURL('image/png')};
    },
    clear: () => padRef.current?.clear(),
  }));

  return (
    <canvas ref={canvasRef} role="img" aria-label={label} style={FILL_PARENT} />
  );
}
