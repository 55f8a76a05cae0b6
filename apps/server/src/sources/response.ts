import { z } from 'zod';
import { SourceError } from './sourceError';

export interface SourceResponse {
  status: number;
  body: Buffer;
}

export async function bufferResponse(
  response: Response,
  maxBytes: number,
): Promise<SourceResponse> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new SourceError('too_large');
    chunks.push(chunk);
  }
  return { status: response.status, body: Buffer.concat(chunks) };
}

/** Throws a `SourceError` unless the status is 2xx and the body is not empty. */
export function requireBody({ status, body }: SourceResponse): Buffer {
  if (status >= 500) throw new SourceError('server_error', status);
  if (status >= 300) throw new SourceError('rejected', status);
  if (body.length === 0) throw new SourceError('empty', status);
  return body;
}

export function parseJsonBody(response: SourceResponse): unknown {
  return JSON.parse(requireBody(response).toString());
}

/** Skips invalid items. Throws if `list` is not an array, or has items and none is valid. */
export function parseValidItems<Item>(schema: z.ZodType<Item>, list: unknown): Item[] {
  const items = z.array(z.unknown()).parse(list);
  const validItems = items
    .map((item) => schema.safeParse(item).data)
    .filter((item) => item !== undefined);
  if (items.length > 0 && validItems.length === 0) throw new SourceError('malformed');
  return validItems;
}
