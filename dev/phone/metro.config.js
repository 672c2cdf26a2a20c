import {dirname} from 'node:path';
import config from '../../app/metro.config.js';

// A debug build asks Metro for /index.bundle. With this folder as the root, that is the dev entry.
export default {
  ...config,
  watchFolders: [...config.watchFolders, dirname(import.meta.dirname)],
  server: {...config.server, unstable_serverRoot: import.meta.dirname},
};
