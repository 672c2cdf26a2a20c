import * as z from 'zod';
import type {Transport} from './transport';

const replySchema = z.object({status: z.literal('ok')});

/** Rejects unless the server itself answers. It needs no sign-in, and changes nothing. */
export async function ping(transport: Transport): Promise<void> {
  await transport.send(replySchema, {method: 'GET', path: '/ping'});
}
