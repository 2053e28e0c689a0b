import { describeDownload } from '../../documents/sendDownload';
import { defineRoute } from '../../http/defineRoute';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas';
import type { Actor } from '../auth/sessionService';
import { readXmlBody, sendIatiExport, XML_CONTENT } from './iati/http';
import { iatiReportSchema, iatiSummarySchema, XML_MIME } from './iati/schemas';
import { exportIati, getIatiSummary, importIati } from './iati/service';
import {
  apiKeySchema,
  issuedApiKeySchema,
  newApiKeySchema,
} from './keySchemas';
import { createApiKey, listApiKeys, revokeApiKey } from './keyService';
import { exchangeLogQuerySchema, exchangeLogSchema } from './logSchemas';
import { listExchangeLogs, logExchange, type ExchangeCall } from './logService';

function describeCall(
  { orgId, userId }: Actor,
  direction: ExchangeCall['direction'],
): ExchangeCall {
  return { orgId, userId, direction, format: 'iati' };
}

export const exchangeAdminRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/api-keys',
      summary: 'List API keys',
      access: 'coordinator',
      query: pageQuerySchema,
      response: createPageSchema(apiKeySchema),
    },
    ({ context, actor, query }) => listApiKeys(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/api-keys',
      summary: 'Create an API key, which only this response contains',
      access: 'coordinator',
      body: newApiKeySchema,
      response: issuedApiKeySchema,
      status: 201,
    },
    ({ context, actor, body }) => createApiKey(context, actor, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/admin/api-keys/{id}',
      summary: 'Revoke an API key',
      access: 'coordinator',
      params: idParamsSchema,
    },
    ({ context, actor, params }) => revokeApiKey(context, actor, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/exchange/logs',
      summary: 'List exchange calls, the latest first',
      access: 'coordinator',
      query: exchangeLogQuerySchema,
      response: createPageSchema(exchangeLogSchema),
    },
    ({ context, actor, query }) => listExchangeLogs(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/exchange/iati/summary',
      summary: 'Count what an IATI export contains and lacks',
      access: 'coordinator',
      response: iatiSummarySchema,
    },
    ({ context, actor }) => getIatiSummary(context, actor.orgId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/exchange/iati',
      summary: 'Download all projects as IATI 2.03',
      access: 'coordinator',
      openApi: describeDownload(XML_MIME),
    },
    async ({ context, actor, response }) => {
      const iatiExport = await logExchange(
        context,
        describeCall(actor, 'out'),
        () => exportIati(context, actor.orgId, {}),
      );
      await sendIatiExport(context, response, iatiExport);
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/exchange/iati',
      summary: 'Import an IATI activity file',
      access: 'coordinator',
      response: iatiReportSchema,
      openApi: { requestBody: { required: true, content: XML_CONTENT } },
    },
    ({ context, actor, request, response }) =>
      logExchange(context, describeCall(actor, 'in'), async () =>
        importIati(context, actor, await readXmlBody(request, response)),
      ),
  ),
];
