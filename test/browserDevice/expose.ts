import {createBrowserDevice} from '../../app/src/device/browser';

Object.assign(globalThis, {device: createBrowserDevice()});
