import type {TestPerson} from '../../../test/support/organisation';
import type {TestServer} from '../../../test/support/server';
import {settled} from '../alerts/story';

/** Each call gives the mail since the last, once all that is due has gone, as lines such as `Jo Park: Task done`. */
export function watchMail(
  server: TestServer,
  people: TestPerson[],
  part: 'title' | 'body',
): () => Promise<string[]> {
  let seen = server.mailer.sent.length;
  return async () => {
    await settled(server);
    const mails = server.mailer.sent.slice(seen);
    seen += mails.length;
    return mails
      .flatMap(({to, text}) => {
        const name = people.find(({email}) => email === to)?.name;
        const [title, body] = text.split('\n\n');
        return name ? `${name}: ${{title, body}[part]}` : [];
      })
      .sort();
  };
}
