// The fixture's record that each id field refers to. A sample input's own value takes precedence.
const idGetters = {
  accountId: ({ account }) => account.id,
  assigneeIds: ({ field }) => field.id,
  clientId: ({ client }) => client.id,
  dependsOn: ({ task }) => task.id,
  fileIds: ({ ownRecords }) => ownRecords.field.file.id,
  followUpExcludedClientIds: ({ client }) => client.id,
  id: ({ job }) => job.id,
  jobId: ({ job }) => job.id,
  leadId: ({ lead }) => lead.id,
  lineIds: ({ plannedLine }) => plannedLine.id,
  ownerId: ({ office }) => office.id,
  pendingFileIds: ({ ownRecords }) => ownRecords.field.file.id,
  predecessorIds: ({ kitTask }) => kitTask.id,
  priceItemId: ({ priceItem }) => priceItem.id,
  quoteId: ({ quote }) => quote.id,
  quoteIds: ({ convertedQuote }) => convertedQuote.id,
  sharedWith: ({ office }) => office.id,
  siteId: ({ site }) => site.id,
  supplierId: ({ supplier }) => supplier.id,
  taskId: ({ task }) => task.id,
  taskIds: ({ task }) => task.id,
  uploadId: ({ uploadId }) => uploadId,
  userId: ({ field }) => field.id,
  workRecordId: ({ ownRecords }) => ownRecords.field.workRecord.id,
  workRecordIds: ({ ownRecords }) => ownRecords.field.workRecord.id,
};

const isIdSchema = schema =>
  schema.format === 'uuid' || [schema.anyOf ?? schema.items ?? []].flat().some(isIdSchema);

export const listIdFields = ({ fields }) =>
  Object.keys(fields).filter(name => isIdSchema(fields[name]));

export const findReferencedId = (fixture, fieldName) => idGetters[fieldName]?.(fixture);
