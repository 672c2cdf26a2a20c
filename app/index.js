import './src/device/native/polyfills';
import './global.css';
import {App} from './src/App';
import {createNativeDevice} from './src/device/native';
import {registerApp} from './src/device/native/registerApp';

registerApp(App, createNativeDevice());
