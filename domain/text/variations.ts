export const variations = {
  noun: 'variation',
  create: 'Add variation',
  jobFinished: 'This job is finished. Reopen it to add a variation.',
  recipientFixed: 'A variation goes to its job’s client.',
  alreadyAdded: 'This variation is already part of its job. Add another variation to change it.',
  jobHasVariations: 'This job has a variation, so it cannot be deleted.',
  notAccepted: 'Mark the variation as accepted before ordering its materials.',
  added: 'Variation {{number}} added to the job',
  document: { title: 'Variation', job: 'Job' },
};
