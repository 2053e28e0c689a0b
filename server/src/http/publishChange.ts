import type { Request, Response } from 'express';
import type { AppContext } from '../context';
import type { Actor } from '../modules/auth/sessionService';

/**
 * Announces a successful write to open phones and back-offices. A route that checks an API key
 * itself has no actor, and names its organisation in `response.locals.orgId`. A POST that only
 * reads sets `response.locals.isReadOnly`, or a page that repeats it on every change would never stop.
 */
export function publishChange(
  { changePublisher }: AppContext,
  actor: Actor | undefined,
  request: Request,
  response: Response,
): void {
  const orgId: string | undefined = actor?.orgId ?? response.locals.orgId;
  const isDownload = response.hasHeader('Content-Disposition');
  const isWrite =
    request.method !== 'GET' && request.method !== 'HEAD' && !isDownload;
  // A slice of a resumable upload changes nothing that a client shows.
  const isPartialUpload =
    request.get('Tus-Resumable') && !response.get('X-Remote-Key');
  if (
    !orgId ||
    !isWrite ||
    response.locals.isReadOnly ||
    isPartialUpload ||
    response.statusCode >= 400 ||
    request.path.startsWith('/auth/')
  ) {
    return;
  }
  if (actor?.sessionKind === 'phone') {
    changePublisher.publishFieldChange(orgId, actor.userId);
  } else {
    changePublisher.publishOfficeChange(orgId);
  }
}
