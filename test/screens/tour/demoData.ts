import { enter } from '../../../dev/caller';
import { DEMO_PASSWORD, demoStaff } from '../../../dev/demo/firm';
import { renderScene } from '../../../dev/demo/photoScenes';
import { uploadContent } from '../../../dev/uploads';
import { TOURED_JOB_TITLE } from './jobSteps';

const EXTRA_PHOTO_COUNT = 8;

/** Overfills the toured job's gallery preview, which then links to the Photos screen. */
export async function addExtraPhotos(serverUrl) {
  const credentials = { email: demoStaff.admin.email, password: DEMO_PASSWORD };
  const admin = await enter(serverUrl, '/auth/login', credentials);
  const [job] = await admin.list(`/jobs?title=${encodeURIComponent(TOURED_JOB_TITLE)}`);
  const buffer = await renderScene('outlet');
  for (let index = 1; index <= EXTRA_PHOTO_COUNT; index++) {
    const content = { name: `Outlet ${index}`, mimeType: 'image/jpeg', buffer };
    await uploadContent(admin, content, { jobId: job.id });
  }
}
