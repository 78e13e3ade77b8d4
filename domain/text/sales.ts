export const sales = {
  stages: { new: 'New', contacted: 'Contacted', quoted: 'Quoted', won: 'Won', lost: 'Lost' },
  stageChanged: 'Moved from {{from}} to {{to}}',
  clientHasJobs: 'This client has jobs, so it cannot be deleted.',
};
