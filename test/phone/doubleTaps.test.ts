import {expect, test} from 'vitest';
import {PLATFORMS} from '../../scripts/native/project';
import {nameOf} from './layout/box';
import {Phone} from './phone';
import {serveWorkplaces} from './workplace';

const newWorkplace = serveWorkplaces();

/** Opens a dialog and leaves it by each of its buttons in turn, all by double taps. */
async function eachWayOut(
  phone: Phone,
  opener: string,
  buttons: string[],
  fill?: () => Promise<void>,
): Promise<void> {
  for (const button of buttons) {
    await phone.doubleTap(opener);
    await fill?.();
    expect(
      phone
        .boxes()
        .filter(({view}) => view.props.role === 'button')
        .map(nameOf),
    ).toEqual(buttons);
    await phone.doubleTap(button);
    await phone.until('way out', () => phone.screen.layers.length === 1);
  }
}

test.each(PLATFORMS)(
  'on %s, double taps act once in the dialogs that only phones have',
  async platform => {
    const {server, enterPassword, worker, records} = await newWorkplace();
    const phone = new Phone({platform});
    await phone.launch();
    await eachWayOut(
      phone,
      "Set the server's address",
      ['Dismiss', 'Cancel', 'Save'],
      () => phone.type('Server address', server.url),
    );
    await enterPassword(phone, worker);

    await phone.press(/^Hazard/);
    // Submit lies under the camera's button, and would now go through.
    await phone.type('What is the hazard?', 'Washout');
    await eachWayOut(phone, 'Camera', ['Close the camera', 'Take photo']);
    await phone.see('1 of 10');
    expect(await records()).toEqual([]);
  },
);
