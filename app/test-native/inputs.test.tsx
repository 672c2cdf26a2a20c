import {FIELD_TYPES, fieldSchema, type FieldType} from '@crewline/domain';
import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {useState, type ReactNode} from 'react';
import {Platform, ScrollView} from 'react-native';
import {createStore} from '../src/api/store';
import {DeviceContext} from '../src/contexts/DeviceContext';
import {createNativeDevice} from '../src/device/native';
import {createQueryClient} from '../src/core/cache/createCache';
import type {DraftEditor} from '../src/core/outbox/drafts/draftEditor';
import {INPUTS} from '../src/screens/forms/inputs';
import {consent, RNPermissions} from './phone/permissions';
import {renderThemed} from './support/renderThemed';

jest.mock('../src/contexts/WorkspaceContext', () => ({
  useWorkspace: () => ({
    membership: {language: 'en'},
    now: () => new Date(2027, 0, 8, 14, 42).getTime(),
  }),
}));

const entered = jest.fn();
const editor = {
  ...createStore({}),
  photoRoom: () => 10,
} as unknown as DraftEditor;

function Asked({type}: {type: FieldType}): ReactNode {
  const [input, setInput] = useState<unknown>();
  const Input = INPUTS[type];
  const field = fieldSchema.parse({
    key: type,
    type,
    label: 'Question',
    options: ['One'],
    dateInput: 'inline',
  });
  return (
    <Input
      question={{field, problem: 'required', card: null}}
      editor={editor}
      input={input}
      refused
      onChange={next => {
        entered(next);
        setInput(next);
      }}
    />
  );
}

function ask(type: FieldType): void {
  renderThemed(
    <DeviceContext value={createNativeDevice()}>
      <QueryClientProvider client={createQueryClient()}>
        <Asked type={type} />
      </QueryClientProvider>
    </DeviceContext>,
  );
}

test.each(FIELD_TYPES)(
  'a %s question shows its problem, and answers nothing by itself',
  async type => {
    ask(type);
    expect(
      await screen.findByText('This answer is required'),
    ).toBeOnTheScreen();
    expect(entered).not.toHaveBeenCalled();
  },
);

test('a screen reader starts an empty wheel, which then turns', () => {
  ask('time');
  fireEvent(
    screen.getByRole('adjustable', {name: 'Hour', value: {text: 'Not set'}}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'decrement'}},
  );
  expect(entered).toHaveBeenLastCalledWith('13:42');

  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByProps({displayIOS: 'spinner'}), 'change', {
      nativeEvent: {timestamp: new Date(2001, 0, 15, 6, 42).getTime()},
    });
  } else {
    fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0]!, {
      nativeEvent: {
        contentOffset: {y: 6 * 48},
        layoutMeasurement: {height: 144},
      },
    });
  }
  expect(entered).toHaveBeenLastCalledWith('06:42');
});

test('location is asked for on a tap, and a refusal leads to the settings', async () => {
  consent.allows = () => false;
  ask('location');
  const button = await screen.findByText('Use my location');
  expect(consent.decided.size).toBe(0);

  await fireEventAsync.press(button);
  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Open settings'));
  expect(RNPermissions.openSettings).toHaveBeenCalled();
});
