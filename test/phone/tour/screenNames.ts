import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import common from '../../../app/src/i18n/locales/en/common.json';
import {APP_DIR} from '../../../scripts/native/project';
import {boxesIn, nameOf, type Box} from '../layout/box';

const NAVIGATION = join(APP_DIR, 'src/navigation');

/** Read from the source, since no one navigator ever holds them all. */
export function screensInNavigators(): Set<string> {
  const source = readdirSync(NAVIGATION)
    .filter(file => file.endsWith('.tsx'))
    .map(file => readFileSync(join(NAVIGATION, file), 'utf8'))
    .join('\n');
  const found = source.matchAll(/<\w+\.Screen\s[^>]*?name="(\w+)"/g);
  return new Set([...found].map(([, name]) => name!));
}

/** A stack's screen carries its route's key, which starts with its name. A tab is known by its label. */
export function screensShownIn(layer: Box): string[] {
  return boxesIn(layer).flatMap(box => {
    const {screenId, role, accessibilityState} = box.view.props;
    if (screenId) return screenId.split('-', 1);
    if (role !== 'tab' || !accessibilityState.selected) return [];
    return Object.entries(common.tabs)
      .filter(([, label]) => nameOf(box).startsWith(label))
      .map(([name]) => name);
  });
}
