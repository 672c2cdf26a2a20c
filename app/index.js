import './src/device/native/polyfills';
import './global.css';
import {App} from './src/App';
import {createCore} from './src/core/createCore';
import {withDuty} from './src/core/duty/withDuty';
import {createNativeDevice} from './src/device/native';
import {registerApp} from './src/device/native/registerApp';

const device = createNativeDevice();
registerApp(App, {device, core: withDuty(createCore(device), device)});
