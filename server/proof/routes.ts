import { officeStaff } from '@jobwren/domain/access/roles';
import { byId } from '@jobwren/domain/operations/operation';
import { route } from '../http/route';
import type { Services } from '../services';
import { printProof } from './pdf';

/** Office only, since it lists everyone's clocked time. A field worker prints from the local copy. */
export const createProofRoutes = (services: Services) => [
  route({
    route: 'GET /jobs/:id/proof',
    title: 'The proof of work of a job, as a PDF',
    roles: officeStaff,
    input: byId,
    async handle({ actor, input, response }) {
      const { fileName, pdf } = await printProof(services, actor.businessId, input.id);
      response.attachment(fileName).send(pdf);
    },
  }),
];
