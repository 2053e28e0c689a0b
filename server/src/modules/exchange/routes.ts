import type { Request } from 'express';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { getBearerToken } from '../../http/authentication';
import { defineRoute } from '../../http/defineRoute';
import { readJsonBody } from '../../http/jsonBody';
import { describeJson } from '../../http/openApi';
import { parseInput } from '../../http/parseInput';
import { exchangeAdminRoutes } from './adminRoutes';
import { exportProjects } from './exportService';
import {
  readXmlBody,
  sendIatiExport,
  XML_CONTENT,
  XML_MIMES,
} from './iati/http';
import { iatiReportSchema } from './iati/schemas';
import { exportIati, importIati } from './iati/service';
import { importProjects } from './importService';
import { identifyApiKey, requireScope } from './keyService';
import {
  logExchange,
  type ExchangeCall,
  type ExchangedProjects,
} from './logService';
import {
  exchangeInputSchema,
  exchangePageSchema,
  exchangeQuerySchema,
  importResultSchema,
} from './schemas';

const JSON_MIME = 'application/json';

/** Logs the call, and runs `operation` for the organisation of a key that allows `direction`. */
async function runWithApiKey<Result extends ExchangedProjects>(
  context: AppContext,
  request: Request,
  call: Pick<ExchangeCall, 'direction' | 'format'>,
  operation: (orgId: string) => Promise<Result>,
) {
  const apiKey = await identifyApiKey(context, getBearerToken(request));
  return logExchange(
    context,
    { ...call, orgId: apiKey?.orgId, apiKeyId: apiKey?.id },
    async () =>
      operation(
        requireScope(apiKey, call.direction === 'in' ? 'write' : 'read').orgId,
      ),
  );
}

function acceptsXml(request: Request) {
  return XML_MIMES.includes(request.accepts(JSON_MIME, ...XML_MIMES) || '');
}

const readRoute = defineRoute(
  {
    method: 'get',
    path: '/exchange/projects',
    summary: 'Read projects with their activities, as JSON or IATI 2.03',
    access: 'apiKey',
    openApi: {
      requestParams: { query: exchangeQuerySchema },
      responses: {
        200: {
          description:
            'JSON, or with `Accept: application/xml` IATI XML and the headers `X-Total-Count` and `X-Cursor`',
          content: {
            ...describeJson(exchangePageSchema).content,
            ...XML_CONTENT,
          },
        },
        204: { description: 'No project matches (XML only)' },
      },
    },
  },
  async ({ context, request, response }) => {
    response.vary('Accept');
    if (acceptsXml(request)) {
      const iatiExport = await runWithApiKey(
        context,
        request,
        { direction: 'out', format: 'iati' },
        orgId => {
          const query = parseInput(exchangeQuerySchema, request.query);
          // An IATI file does not show that it is one page of several, so it is whole unless the caller pages.
          const isPaged = Boolean(request.query.page ?? request.query.pageSize);
          return exportIati(context, orgId, {
            ...query,
            pageSize: isPaged ? query.pageSize : undefined,
          });
        },
      );
      await sendIatiExport(context, response, iatiExport);
      return;
    }
    response.json(
      await runWithApiKey(
        context,
        request,
        { direction: 'out', format: 'json' },
        orgId => {
          const query = parseInput(exchangeQuerySchema, request.query);
          return exportProjects(context, orgId, query, {
            changedSince: query.changedSince,
          });
        },
      ),
    );
  },
);

const writeRoute = defineRoute(
  {
    method: 'post',
    path: '/exchange/projects',
    summary: 'Create or update projects and activities, from JSON or IATI 2.0x',
    access: 'apiKey',
    response: importResultSchema.or(iatiReportSchema),
    openApi: {
      requestBody: {
        required: true,
        content: {
          ...describeJson(exchangeInputSchema).content,
          ...XML_CONTENT,
        },
      },
    },
  },
  ({ context, request, response }) => {
    const format = request.is(XML_MIMES) ? 'iati' : 'json';
    return runWithApiKey(
      context,
      request,
      { direction: 'in', format },
      async orgId => {
        response.locals.orgId = orgId;
        const importer = { orgId, userId: null };
        if (format === 'iati') {
          return importIati(
            context,
            importer,
            await readXmlBody(request, response),
          );
        }
        if (!request.is(JSON_MIME)) {
          throw new ApiError(
            'unsupported_media_type',
            'The request needs a body with Content-Type application/json or application/xml',
          );
        }
        const { projects } = parseInput(
          exchangeInputSchema,
          await readJsonBody(request, response),
        );
        return importProjects(context, importer, projects);
      },
    );
  },
);

export const exchangeRoutes = [readRoute, writeRoute, ...exchangeAdminRoutes];
