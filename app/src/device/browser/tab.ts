import type {Device} from '../ports';

/** A browser that blocks site data throws here. Nothing that is kept matters enough to stop the app. */
function unlessBlocked<Result>(task: () => Result): Result | null {
  try {
    return task();
  } catch {
    return null;
  }
}

export const tab: Device['tab'] = {
  get: key => unlessBlocked(() => sessionStorage.getItem(key)),
  set: (key, value) => unlessBlocked(() => sessionStorage.setItem(key, value)),
};
