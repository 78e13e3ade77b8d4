import { z } from 'zod';
import { adminOnly } from '@jobwren/domain/access/roles';
import { deleteBusinessInput } from '@jobwren/domain/business/signUp';
import { confirmPassword } from '../auth/accounts';
import { createAttempts } from '../auth/attempts';
import { route, type Route } from '../http/route';
import type { Services } from '../services';
import { deleteBusiness } from './deleteBusiness';
import { writeExportArchive } from './exportArchive';

export function createBusinessRoutes(services: Services): Route[] {
  const countAttempt = createAttempts(services.db);
  return [
    route({
      route: 'GET /exports/business.zip',
      title: 'All of the business’s records as CSV, with its files',
      roles: adminOnly,
      input: z.object({ includeFiles: z.stringbool().default(true) }),
      async handle({ actor, input, response }) {
        response.attachment('jobwren-export.zip');
        await writeExportArchive(services, actor.businessId, input.includeFiles, response);
      },
    }),
    route({
      route: 'POST /business/delete',
      title: 'Permanently delete the business, with all its staff accounts, records and files',
      roles: adminOnly,
      input: deleteBusinessInput,
      async handle({ actor, input, request }) {
        await countAttempt('delete business', actor.id, request.ip);
        await confirmPassword(services, actor, input.password);
        await deleteBusiness(services, actor.businessId);
        return {};
      },
    }),
  ];
}
