import { seedFiles } from './files';
import { seedFieldWork } from './fieldWork';
import { demoStaff, foundFirm, type DemoServer } from './firm';
import { seedInvoices } from './invoices';
import { seedJobs } from './jobs';
import { seedOnlineAnswers } from './onlineAnswers';
import { seedKits } from './kits';
import { seedPastTrading } from './pastTrading';
import { seedProof } from './proof';
import { seedPurchasing } from './purchasing';
import { seedQuotes } from './quotes';
import { seedRepeats } from './repeats';
import { seedSchedule } from './schedule';
import { seedSales } from './sales';
import { seedWonWork } from './wonWork';

/** Fills in the demo business once, through the API, as its staff would have. */
export async function seedDemo(server: DemoServer): Promise<void> {
  if (await server.services.db('users').where({ email: demoStaff.admin.email }).first()) {
    return;
  }
  const firm = await foundFirm(server);
  await seedPastTrading(firm);
  await seedQuotes(firm);
  await seedInvoices(firm);
  await seedOnlineAnswers(firm, server);
  await seedSales(firm);
  await seedWonWork(firm);
  await seedFiles(firm);
  await seedJobs(firm);
  await seedPurchasing(firm);
  await seedKits(firm);
  await seedFieldWork(firm);
  await seedSchedule(firm);
  await seedProof(firm);
  await seedRepeats(firm);
}
