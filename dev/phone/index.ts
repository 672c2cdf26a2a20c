import '../../app/src/device/native/polyfills';
import '../../app/global.css';
import {App} from '../../app/src/App';
import {createNativeDevice} from '../../app/src/device/native';
import {registerApp} from '../../app/src/device/native/registerApp';
import {withFakePushGateway} from '../fakePushGateway';

registerApp(App, withFakePushGateway(createNativeDevice()));
