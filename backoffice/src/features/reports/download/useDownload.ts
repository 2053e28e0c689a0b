import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Browsers read the object URL after the click has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

type SendRequest = (options: {
  signal: AbortSignal;
  parseAs: 'stream';
}) => Promise<{
  data?: ReadableStream<Uint8Array> | null;
  error?: unknown;
  response: Response;
}>;

export type Download = ReturnType<typeof useDownload>;

function saveFile(content: Blob, response: Response) {
  const disposition = response.headers.get('Content-Disposition') ?? '';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = /filename="?([^";]+)/.exec(disposition)?.[1] ?? '';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Fetches a file before saving it, so that a refusal is shown and a cut transfer saves nothing. */
export function useDownload() {
  const { isPending, error, runAction } = useAsyncAction();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function fetchFile(sendRequest: SendRequest, signal: AbortSignal) {
    const result = await sendRequest({ signal, parseAs: 'stream' });
    if (!result.data) {
      throw result.error;
    }
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        setReceivedByteCount(count => count + chunk.length);
        output.enqueue(chunk);
      },
    });
    const content = await new Response(result.data.pipeThrough(byteCounter), {
      headers: result.response.headers,
    }).blob();
    saveFile(content, result.response);
  }

  function startDownload(sendRequest: SendRequest, onSaved?: () => void) {
    void runAction(async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setReceivedByteCount(0);
      try {
        await fetchFile(sendRequest, signal);
        onSaved?.();
      } catch (failure) {
        if (!signal.aborted) {
          throw failure;
        }
      }
    });
  }

  return {
    isPending,
    error,
    receivedByteCount,
    startDownload,
    cancelDownload: () => controller.current?.abort(),
  };
}
