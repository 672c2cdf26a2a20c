import '../../app/web/styles';
import {createBrowserDevice} from '../../app/src/device/browser';
import {mount} from '../../app/web/mount';
import {withFakePushGateway} from '../fakePushGateway';

mount(withFakePushGateway(createBrowserDevice()));

navigator.serviceWorker
  ?.register('/app/serviceWorker.ts', {type: 'module'})
  .catch(() => console.warn('This browser will show no notifications.'));
