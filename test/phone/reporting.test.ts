import {chromium, type Browser} from '@playwright/test';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';
import {PLATFORMS} from '../../scripts/native/project';
import {chromiumOptions} from '../support/browser/chromium';
import {ok} from '../support/http';
import {CACHE_DIR} from './host/files';
import {POSITION} from './host/libraries';
import {openWebView} from './host/webView';
import {boxesIn, nameOf, scrollAxisOf} from './layout/box';
import {Phone} from './phone';
import {serveWorkplaces} from './workplace';

const newWorkplace = serveWorkplaces();

let browser: Browser;
beforeAll(async () => {
  browser = await chromium.launch(chromiumOptions());
  return () => browser.close();
});

describe.each(PLATFORMS)('on %s', platform => {
  /** A worker's phone, on a form with this one question. */
  async function ask(type: 'signature' | 'time' | 'location') {
    const workplace = await newWorkplace();
    await workplace.addForm({
      name: 'Check',
      unitIds: [workplace.units.hq],
      fields: [
        {
          key: 'it',
          label: 'Question',
          type,
          required: true,
          dateInput: 'inline',
        },
      ],
    });
    const phone = new Phone({platform});
    await workplace.signIn(phone, workplace.worker);
    await phone.press(/^Check/, 'Submit');
    await phone.see('This answer is required');

    async function submit() {
      await phone.press('Submit');
      await phone.see('Your report has arrived');
      return (await workplace.records())[0]!;
    }
    return {...workplace, phone, submit};
  }

  test('a report made offline outlives the app, and reaches a leader, who acknowledges it', async () => {
    const {signIn, worker, leader, addRule, records} = await newWorkplace();
    await addRule({
      condition: {kind: 'always'},
      priority: 'high',
      recipientRoles: ['leader'],
      channels: ['push'],
    });
    const leaders = new Phone({platform});
    await signIn(leaders, leader);
    await leaders.press('Turn on', 'Submissions');

    const workers = new Phone({platform});
    await signIn(workers, worker);
    await workers.setSignal(false);
    await workers.press('New form', /^Hazard/);
    await workers.type('What is the hazard?', 'Washout on the access road');
    await workers.press('Camera', 'Take photo', 'Gallery');
    await workers.control('Photo 2');
    await workers.press('Submit');
    await workers.launch();
    await workers.see('1 report in your outbox');
    expect(await records()).toEqual([]);

    await workers.setSignal(true);
    await leaders.until('notification', () => leaders.state.notifications.size);
    await workers.see('Jo Park was alerted');
    await leaders.press(/Washout on the access road/, 'Acknowledge');
    await workers.see(/^Jo Park has it/);
    expect(await records()).toMatchObject([
      {
        authorId: worker.id,
        status: 'acknowledged',
        answers: {what: 'Washout on the access road', photos: {length: 2}},
        smallCopies: [],
      },
    ]);
    // The camera's originals still have their GPS tags.
    expect([...workers.state.files.keys()].join()).not.toContain(CACHE_DIR);
  });

  test("the signature library's own page gives dark ink on white", async () => {
    const {phone, submit, leader} = await ask('signature');
    await phone.press('Sign');
    const page = await openWebView(phone, browser);
    const touchScreen = await page.context().newCDPSession(page);
    async function draw(): Promise<void> {
      for (const [type, ...touchPoints] of [
        ['touchStart', {x: 40, y: 180}],
        ['touchMove', {x: 120, y: 60}],
        ['touchMove', {x: 180, y: 200}],
        ['touchMove', {x: 280, y: 90}],
        ['touchEnd'],
      ] as const)
        await touchScreen.send('Input.dispatchTouchEvent', {type, touchPoints});
      // The page draws a stroke's last move from a timer, which fires before this one. No hand reaches Clear sooner.
      await page.evaluate(
        `new Promise(done => setTimeout(done, signaturePad.throttle))`,
      );
    }

    await draw();
    await phone.press('Clear', 'Done');
    await phone.find('refusal', ({view}) => view.props.role === 'alert');
    await draw();
    // The page wipes its canvas when the phone is turned.
    await page.setViewportSize({width: 600, height: 240});
    await phone.press('Done');
    await phone.control('Signed. Sign again');

    const {answers} = await submit();
    const stored = await ok(leader.http.get(`/media/${answers.it}`));
    const {isOpaque, channels} = await sharp(stored).stats();
    expect(isOpaque).toBe(true);
    expect(channels[0]!.min).toBeLessThan(60);
    expect(channels[0]!.mean).toBeGreaterThan(240);
  });

  test('a screen reader starts an empty wheel, which then turns', async () => {
    const {phone, submit} = await ask('time');
    const hours = () => phone.find('hours', box => nameOf(box) === 'Hour');
    await phone.send(await hours(), 'AccessibilityAction', {
      actionName: 'decrement',
    });

    if (platform === 'ios') {
      const wheel = await phone.find(
        "system's wheel",
        ({view}) => view.props.displayIOS === 'spinner',
      );
      await phone.send(wheel, 'Change', {
        timestamp: new Date(2001, 0, 15, 6, 42).getTime(),
      });
    } else {
      phone.screen.scroll(boxesIn(await hours()).find(scrollAxisOf)!, 6 * 48);
      await phone.wait();
    }
    expect((await submit()).answers.it).toMatch(/^06:\d\d$/);
  });

  test('a refused location leads to Settings, and a found one is pinned on a map', async () => {
    const {phone, submit} = await ask('location');
    const {state} = phone;
    expect(state.permissions.size).toBe(0);
    state.allows = false;
    await phone.press('Use my location', 'Open settings');
    expect(state.opened).toEqual(['app settings']);

    for (const name of state.permissions.keys())
      state.permissions.set(name, true);
    await phone.press(/^(Use my location|Try again)$/);
    await phone.see('Within 8 m');
    const link = `crewline://app/submissions/${(await submit()).id}`;

    // Google's map would end the app without a key.
    const map = () => phone.boxes().find(({view}) => view.props.region);
    await phone.launch({link, hasMapsKey: false});
    await phone.control(/Open in maps/);
    expect(Boolean(map())).toBe(platform === 'ios');

    await phone.launch({link, hasMapsKey: true});
    await phone.send(await phone.until('map', map), 'MapReady');
    const pin = await phone.find('pin', ({view}) => view.props.coordinate);
    expect(POSITION).toMatchObject({...pin.view.props.coordinate});
  });
});
