import {setTimeout as delay} from 'node:timers/promises';
import {expect, onTestFinished} from 'vitest';
import {name as APP_NAME} from '../../app/app.json';
import {createLibraries} from './host/libraries';
import {createNetwork} from './host/network';
import {AppProcess} from './host/process';
import {createReactNative} from './host/reactNative';
import {Screen} from './host/screen';
import {newPhoneState, type PhoneState} from './host/state';
import type {View} from './host/views';
import {boxesIn, nameOf, type Box, type Point} from './layout/box';
import {isInput} from './layout/text';

/** Between one deliberate act and the next: too long to be a double tap. */
const PAUSE_MS = 800;
const DOUBLE_TAP_MS = 400;
const STEP_MS = 100;
const LONGEST_WAIT_MS = 3_000;
const MOST_LAYOUTS_IN_A_ROW = 30;
const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

type Name = string | RegExp;

const matches = (name: Name, text: string): boolean =>
  typeof name === 'string' ? text === name : name.test(text);

/** A phone with the release bundle installed. Any error or warning from the app fails the test that made it. */
export class Phone {
  readonly state: PhoneState;
  app!: AppProcess;
  screen!: Screen;
  private network!: ReturnType<typeof createNetwork>;
  private readonly errors: string[] = [];

  constructor(settings: Parameters<typeof newPhoneState>[0]) {
    this.state = newPhoneState(settings);
    onTestFinished(() => {
      this.app.end();
      expect(this.errors).toEqual([]);
    });
  }

  /** Ends the app if it runs, and loads the bundle anew without showing anything. */
  load(appState: PhoneState['appState'], link: string | null = null): void {
    const {state} = this;
    this.app?.end();
    state.appState = appState;
    const nowMs = this.app?.clock.now ?? Date.now();
    const app = new AppProcess(nowMs, error => this.errors.push(error));
    this.app = app;
    this.screen = new Screen(state.textScale, app.ended);
    this.network = createNetwork(state, app);
    app.load(state.platform, {
      nativeFabricUIManager: this.screen.views.uiManager,
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: {
        ...createReactNative(state, app, this.screen, link),
        ...this.network.modules,
        ...createLibraries(state, app),
      },
    });
  }

  mount(component: string, initialProps: object = {}): void {
    const root = {rootTag: 1, fabric: true, initialProps};
    this.app.call('AppRegistry', 'runApplication', component, root);
  }

  /** A cold start, as MainActivity and the scene delegate make it. */
  async launch({
    link,
    hasMapsKey,
  }: {link?: string; hasMapsKey?: boolean} = {}): Promise<void> {
    const isIos = this.state.platform === 'ios';
    this.load('active', isIos ? null : link);
    this.mount(APP_NAME, isIos ? {launchLink: link} : {hasMapsKey});
    await this.wait();
  }

  private async settle(): Promise<void> {
    for (let layouts = 0; layouts < MOST_LAYOUTS_IN_A_ROW; layouts++) {
      await this.app.idle();
      if (!this.screen.update()) return;
    }
    throw new Error(`The layout never comes to rest: ${this.describe()}`);
  }

  /** Lets the app's time pass. */
  async wait(ms = PAUSE_MS): Promise<void> {
    await this.settle();
    for (let passed = 0; passed < ms; passed += STEP_MS) {
      this.app.clock.tick(STEP_MS);
      await this.settle();
    }
  }

  async until<Found>(
    what: string,
    find: () => Found | undefined | false,
  ): Promise<Found> {
    for (let waited = 0; waited < LONGEST_WAIT_MS; waited += STEP_MS) {
      const found = find();
      if (found) return found;
      // The server's time passes too.
      await delay(STEP_MS);
      await this.wait(STEP_MS);
    }
    throw new Error(`No ${what} in: ${this.describe()}`);
  }

  /** Those of the open modal, if there is one. */
  boxes(): Box[] {
    return this.screen.layers.slice(-1).flatMap(boxesIn);
  }

  private describe(): string {
    return this.boxes()
      .flatMap(
        ({view, text}) => view.props.accessibilityLabel ?? text?.words ?? [],
      )
      .join(' | ');
  }

  find(what: string, holds: (box: Box) => unknown): Promise<Box> {
    return this.until(what, () => this.boxes().find(holds));
  }

  see(words: Name): Promise<Box> {
    return this.find(
      `text ${words}`,
      ({text}) => text && matches(words, text.words),
    );
  }

  /** The first of this name that is enabled. */
  control(name: Name): Promise<Box> {
    return this.find(`control ${name}`, box => {
      const {role, accessibilityState} = box.view.props;
      return (
        CONTROLS.includes(role) &&
        !accessibilityState?.disabled &&
        matches(name, nameOf(box))
      );
    });
  }

  /** Scrolls to it if need be. It fails on one that a finger cannot reach. */
  private async reach(name: Name): Promise<{control: View; touched: View}> {
    const {view: control} = await this.control(name);
    const touched = await this.until(`way to touch ${name}`, () => {
      const found = this.screen.touchedIn(control);
      if (!found) this.screen.reveal(control);
      return found;
    });
    return {control, touched};
  }

  private touch(view: View, {x: pageX, y: pageY}: Point): void {
    const timestamp = this.app.clock.now;
    const touch = {identifier: 0, target: view.tag, pageX, pageY, timestamp};
    const event = {...touch, changedTouches: [touch]};
    this.screen.views.send(view, 'TouchStart', {...event, touches: [touch]});
    this.screen.views.send(view, 'TouchEnd', {...event, touches: []});
  }

  async press(...names: Name[]): Promise<void> {
    for (const name of names) {
      const {control, touched} = await this.reach(name);
      this.touch(touched, this.screen.centreOf(control));
      await this.wait();
    }
  }

  /** The second touch may meet the same control, and no other. */
  async doubleTap(...names: Name[]): Promise<void> {
    const {screen} = this;
    for (const name of names) {
      const {control, touched} = await this.reach(name);
      const place = screen.centreOf(control);
      this.touch(touched, place);
      await this.wait(DOUBLE_TAP_MS);
      const {view: met} = screen.touchedAt(place)!;
      if (met.tag !== screen.touchedIn(control)?.tag)
        expect(met.props.testID, `under ${name}`).toBe('tap-shield');
      this.touch(met, place);
      await this.wait();
    }
  }

  async type(label: Name, text: string): Promise<void> {
    const box = await this.find(
      `text box ${label}`,
      found => isInput(found.view) && matches(label, nameOf(found)),
    );
    const eventCount = (box.view.props.mostRecentEventCount ?? 0) + 1;
    await this.send(box, 'Change', {text, eventCount});
  }

  /** An event of a native view's own. */
  async send({view}: Box, event: string, payload?: object): Promise<void> {
    this.screen.views.send(view, event, payload);
    await this.wait();
  }

  /** An event of the system's. */
  async emit(event: string, payload?: object): Promise<void> {
    this.app.emit(event, payload);
    await this.wait();
  }

  /** Follows a link into the running app. */
  open(path: string): Promise<void> {
    return this.emit('url', {url: `crewline://app/${path}`});
  }

  async setSignal(online: boolean): Promise<void> {
    this.state.online = online;
    this.network.noteSignal();
    await this.wait();
  }

  /** No time passes, since Android stops a paused app's timers. */
  async moveApp(to: PhoneState['appState']): Promise<void> {
    this.state.appState = to;
    this.app.emit('appStateDidChange', {app_state: to});
    await this.app.idle();
  }
}
