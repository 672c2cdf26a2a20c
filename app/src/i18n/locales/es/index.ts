import account from './account.json';
import camera from './camera.json';
import common from './common.json';
import language from './language.json';
import outbox from './outbox.json';

/** What shows before a member is signed in. */
export const es = {account, camera, common, language, outbox};
