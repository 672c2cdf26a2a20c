import {join} from 'node:path';
import {afterAll, describe, expect, test} from 'vitest';
import {scrollAxisOf, scrollRangeOf} from './layout/box';
import {faultsIn} from './layout/faults';
import {Phone} from './phone';
import {writeAlbum, type Picture} from './pictures/album';
import {drawScreen} from './pictures/drawScreen';
import {setScene} from './tour/scene';
import {screensInNavigators, screensShownIn} from './tour/screenNames';
import {TOURS, type Look} from './tour/tours';
import {serveWorkplaces} from './workplace';

/** The folder to write pictures to, if any. */
const {PICTURES} = process.env;
const TOAST_MS = 3000;

const newWorkplace = serveWorkplaces();

/** A picture for each windowful, from the top. */
async function drawPages(phone: Phone): Promise<string[]> {
  await phone.wait(TOAST_MS);
  const page = phone.boxes().find(box => scrollAxisOf(box) === 'y');
  if (!page) return [drawScreen(phone)];
  const turns = Math.round(scrollRangeOf(page) / page.height + 0.3);
  return Array.from({length: 1 + turns}, (_, turn) => {
    phone.screen.scroll(page, turn * page.height);
    return drawScreen(phone);
  });
}

// Both systems lay out with Yoga, and only Android has On duty.
describe.each([
  ['android', 1, 'light'],
  ['android', 2, 'light'],
  ['ios', 1, 'dark'],
] as const)('on %s with text at x%d, in %s', (platform, textScale, scheme) => {
  const visited = new Set<string>();
  const pictures: Picture[] = [];
  if (PICTURES)
    afterAll(() =>
      writeAlbum(
        join(PICTURES, `${platform}-x${textScale}`),
        pictures,
        textScale,
      ),
    );

  test.each(Object.entries(TOURS))(
    'the screens for %s fit',
    async (_name, tour) => {
      const scene = await setScene(await newWorkplace());
      const phone = new Phone({platform, textScale, scheme});

      const look: Look = async (title, part = 'whole') => {
        const {layers} = phone.screen;
        expect.soft(faultsIn(layers.slice(-1)), title).toEqual([]);
        for (const name of screensShownIn(layers.at(-1)!)) visited.add(name);
        if (!PICTURES) return;
        const pages =
          part === 'whole' ? await drawPages(phone) : [drawScreen(phone)];
        pages.forEach((svg, turn) =>
          pictures.push({title: turn ? `${title} ${turn + 1}` : title, svg}),
        );
      };
      await tour(phone, look, scene);
    },
  );

  test('the tours leave no screen out', () => {
    expect(visited).toEqual(screensInNavigators());
  });
});
