import type {Instances} from '../ports';

export function createInstances(): Instances {
  // One channel both sends and listens, because a channel never hears itself.
  const channel = new BroadcastChannel('crewline');
  return {
    exclusive: async (name, task) =>
      navigator.locks.request(name, () => task()),
    announce: message => channel.postMessage(message),
    onAnnounce(listener) {
      const pass = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', pass);
      return () => channel.removeEventListener('message', pass);
    },
  };
}
