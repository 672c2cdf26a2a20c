import {buildClient} from '../builds';

export default async function globalSetup(): Promise<void> {
  if (!process.env.CLIENT_FOLDER) await buildClient();
}
