import '../../app/src/device/native/polyfills';
import '../../app/global.css';
import {App} from '../../app/src/App';
import {createCore} from '../../app/src/core/createCore';
import {withDuty} from '../../app/src/core/duty/withDuty';
import {createNativeDevice} from '../../app/src/device/native';
import {registerApp} from '../../app/src/device/native/registerApp';
import {withFakePushGateway} from '../fakePushGateway';

const device = withFakePushGateway(createNativeDevice());
registerApp(App, {device, core: withDuty(createCore(device), device)});
