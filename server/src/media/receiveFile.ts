import {LIMITS} from '@crewline/domain';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../http/errors';

/** Room for the boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

export const UPLOAD_LIMITS = {
  fileSize: LIMITS.photoBytes,
  fieldSize: 1024,
  parts: 10,
};

function tooLarge(): ApiError {
  return new ApiError('too_large', 'An image can be 2 MB at most.');
}

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  const statedLength = Number(request.headers['content-length']);
  if (statedLength > LIMITS.photoBytes + ENVELOPE_BYTES) throw tooLarge();

  try {
    const part = await request.file();
    if (part?.fieldname === 'file') {
      const file = await part.toBuffer();
      if (part.file.truncated) throw tooLarge();
      return file;
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
  } finally {
    // Anything left unread would stall the next request on this connection.
    request.raw.unpipe().resume();
  }
  throw new ApiError(
    'malformed',
    'Send the image as multipart/form-data, whole, in a part named "file".',
  );
}

/** The bytes of the multipart part `file`. An account's files are then dealt with one at a time. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const file = await readFilePart(request);
  await request.turns.workIn('uploads');
  return file;
}
