import {
  certificatePageSchema,
  certificateSchema,
  idSchema,
  recordSchema,
} from '@fluebook/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Routes } from '../../context';
import { idParams } from '../../http/input';
import { noContent } from '../../http/replies';
import { certificatePage } from './certificates';
import { holdRecord, saveDraft } from './drafts';
import { issueRecord, renderPdf, sheetFor } from './issue';

/** Issues take turns for their serials, and must not fill the connection pool while they wait. */
const ISSUES_AT_ONCE = 2;

export const recordRoutes: Routes = async (app, { context }) => {
  const inTurn = pLimit(ISSUES_AT_ONCE);

  app.put(
    '/records/:id',
    {
      schema: {
        summary: "Replace a job's draft gas safety record",
        params: idParams,
        body: recordSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await request.asEngineer(sql =>
        saveDraft(sql, request.params.id, request.body),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/records/:id/issue',
    {
      schema: {
        summary: 'Issue a record, and e-mail the customer its PDF',
        params: idParams,
        response: { 200: certificateSchema },
      },
    },
    request =>
      inTurn(() =>
        request.asEngineer(sql => issueRecord(context, sql, request.params.id)),
      ),
  );

  app.get(
    '/records/:id/pdf',
    {
      schema: {
        summary: "Get an issued record's PDF, or the preview of a draft",
        params: idParams,
      },
    },
    async (request, reply) => {
      const source = await request.asEngineer(async sql => {
        const { pdfKey, record } = await holdRecord(sql, request.params.id);
        return pdfKey ?? sheetFor(context, sql, record, context.now());
      });
      const pdf =
        typeof source === 'string'
          ? context.media.read(source)
          : await renderPdf(context, source);
      return reply.type('application/pdf').send(pdf);
    },
  );

  app.get(
    '/certificates',
    {
      schema: {
        summary: 'List the records that you have issued, newest first',
        querystring: z.object({ before: idSchema.optional() }),
        response: { 200: certificatePageSchema },
      },
    },
    request =>
      request.asEngineer(sql => certificatePage(sql, request.query.before)),
  );
};
