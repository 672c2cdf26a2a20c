import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createCore} from '../src/core/createCore';
import type {Device} from '../src/device/ports';

export function mount(device: Device): void {
  // Enter in a `<form>`'s only box would load the page again.
  document.addEventListener('submit', event => event.preventDefault());
  createRoot(document.getElementById('root')!).render(
    <App device={device} core={createCore(device)} />,
  );
}
