import {LIMITS} from '@crewline/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {SignaturePad} from '../src/device/native/SignaturePad';
import type {SignaturePadHandle} from '../src/device/ports';
import {contentsAt} from './phone/disk';
import {page, sign} from './phone/signaturePage';
import {renderThemed} from './support/renderThemed';

const pad = createRef<SignaturePadHandle>();
const onStroke = jest.fn();

beforeEach(() =>
  renderThemed(
    <SignaturePad ref={pad} label="Sign here" onStroke={onStroke} />,
  ),
);

test('a signature is a PNG that the server will take', async () => {
  sign('ink');
  const image = JSON.parse(contentsAt((await pad.current!.read())!.uri)!);

  expect(onStroke).toHaveBeenCalledTimes(1);
  expect(image).toMatchObject({source: 'ink', format: 'PNG'});
  expect(Math.max(image.width, image.height)).toBeLessThanOrEqual(
    LIMITS.photoEdgePx,
  );
});

test('an empty or cleared pad is no signature', async () => {
  expect(await pad.current!.read()).toBeNull();
  sign('ink');
  pad.current!.clear();
  expect(await pad.current!.read()).toBeNull();
});

test('a turned phone shrinks the signed page, and cuts none of it off', () => {
  const frame = screen.getByLabelText('Sign here');
  const layOut = (width: number, height: number): void =>
    fireEvent(frame, 'layout', {nativeEvent: {layout: {width, height}}});
  layOut(360, 360);
  act(() => sign('ink'));
  layOut(700, 180);

  expect(frame.children[0]).toMatchObject({
    props: {style: {width: 1400, height: 360, transform: [{scale: 0.5}]}},
  });
});

test('a pad that never answers fails', async () => {
  jest.useFakeTimers();
  page.frozen = true;
  const reading = pad.current!.read();
  jest.runOnlyPendingTimers();
  await expect(reading).rejects.toThrow('did not answer');
});
