export const sales = {
  stages: { new: 'New', contacted: 'Contacted', quoted: 'Quoted', won: 'Won', lost: 'Lost' },
  stageChanged: 'Moved from {{from}} to {{to}}',
  clientHasJobs: 'This client has jobs, so it cannot be deleted.',
  siteHasJobs: 'This site has jobs, so it cannot be deleted.',
  addNote: 'Add note',
  noteNotDeletable: 'Only a note or a call can be deleted, by its author or an admin.',
  markNoticeRead: 'Mark as read',
};
