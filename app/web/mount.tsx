import {createRoot} from 'react-dom/client';
import '../global.css';
import {App} from '../src/App';
import type {Device} from '../src/device/ports';
import './fonts.css';
import './page.css';

export function mount(device: Device): void {
  createRoot(document.getElementById('root')!).render(<App device={device} />);
}
