import type {AppProcess} from './process';
import type {Screen} from './screen';
import {EMITTER, inert} from './standIn';
import {INSETS, WINDOW, type PhoneState} from './state';
import type {View} from './views';

type Measured = (...numbers: number[]) => void;

function createMeasuring(screen: Screen): object {
  return inert({
    isConnected: () => true,
    getChildNodes: () => [],
    measure(view: View, done: Measured) {
      const {x, y, width, height} = screen.frameOf(view);
      done(0, 0, width, height, x, y);
    },
    measureInWindow(view: View, done: Measured) {
      const {x, y, width, height} = screen.frameOf(view);
      done(x, y, width, height);
    },
    measureLayout(view: View, within: View, _fail: unknown, done: Measured) {
      const {x, y, width, height} = screen.frameOf(view);
      const origin = screen.frameOf(within);
      done(x - origin.x, y - origin.y, width, height);
    },
  });
}

/** React Native's own native modules, of both platforms. `link` is the one that started the app. */
export function createReactNative(
  state: PhoneState,
  app: AppProcess,
  screen: Screen,
  link: string | null,
): object {
  const window = {...WINDOW, fontScale: state.textScale};
  const linking = {...EMITTER, getInitialURL: async () => link};
  // Each animation is over at once.
  const animated = inert({
    startAnimatingNode: (
      _id: number,
      _node: number,
      {toValue}: {toValue: number},
      done: (result: object) => void,
    ) => queueMicrotask(() => done({finished: true, value: toValue})),
  });

  return {
    PlatformConstants: inert({Version: 35, osVersion: '18.0'}),
    DeviceInfo: inert({
      Dimensions: {window, screen: window},
      isEdgeToEdge: true,
    }),
    Appearance: inert({getColorScheme: () => state.scheme}),
    AppState: inert({initialAppState: state.appState}),
    StatusBarManager: inert({HEIGHT: INSETS.top}),
    SourceCode: inert({scriptURL: 'file:///app/bundle'}),
    I18nManager: inert({isRTL: false}),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    NativeDOMCxx: createMeasuring(screen),
    NativeMicrotasksCxx: {queueMicrotask},
    ExceptionsManager: {
      reportException: ({message}: Error) => app.reportError(message),
    },
    AccessibilityInfo: inert(),
    AccessibilityManager: inert(),
    DeviceEventManager: inert(),
    HeadlessJsTaskSupport: inert(),
    ImageLoader: inert(),
    KeyboardObserver: inert(),
    NativeIdleCallbacksCxx: inert(),
    NativeReactNativeFeatureFlagsCxx: inert(),
    SoundManager: inert(),
  };
}
