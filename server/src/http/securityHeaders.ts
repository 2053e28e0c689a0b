import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

/** Leaflet replaces `{s}` with one of several subdomains. */
function getTileSource(tileUrl: string): string {
  return tileUrl.split('/', 3).join('/').replace('{s}', '*');
}

export function createSecurityHeaders({
  publicUrl,
  tileUrl,
}: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // Mantine writes its theme into style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: [
          "'self'",
          'data:',
          'blob:',
          ...(tileUrl ? [getTileSource(tileUrl)] : []),
        ],
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && {
      includeSubDomains: false,
    },
    xFrameOptions: { action: 'deny' },
  });
}
