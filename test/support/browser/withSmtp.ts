import {createSmtpMailer} from '../../../server/src/alerts/channels/smtpMailer';
import {clientFolder} from '../builds';
import {startTestServer} from '../server';
import {startSmtpServer, type TestSmtpServer} from '../smtp';
import {test} from './fixtures';

/** On a server of its own, whose mail goes to a real SMTP server. */
export const testWithSmtp = test.extend<{smtp: TestSmtpServer}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async smtp({}, provide) {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.stop();
  },
  async server({smtp}, provide) {
    const mailer = createSmtpMailer({
      url: smtp.url,
      from: 'crewline@example.com',
    });
    const server = await startTestServer({clientFolder, mailer});
    await provide(server);
    await server.stop();
    mailer.close();
  },
});
