import './styles';
import './withoutEval';
import {createBrowserDevice} from '../src/device/browser';
import {mount} from './mount';
import {followReleases} from './releases';

// Browsers keep locks, lasting storage and service workers from plain HTTP, and the outbox depends on them.
if (window.isSecureContext) {
  mount(createBrowserDevice());
  followReleases();
} else {
  document.body.textContent =
    'Crewline needs a secure address. Open it with https://, or ask your admin for the right link.';
}
