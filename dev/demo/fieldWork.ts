import { at, type Firm } from './firm';

const HOUR_MS = 3_600_000;

/** A large site whose tasks have their own work positions, with a tagged work record. */
async function seedSportsGround({ office, sparky, apprentice }: Firm): Promise<void> {
  const client = await office.post('/clients', {
    name: 'Wattlebird Park Football Club',
    contactName: 'Dimitri Vallas',
    email: 'grounds@wattlebirdfc.example',
    phone: '02 5550 0163',
    address: '2 Oval Parade, Earlwood NSW 2206',
    lat: -33.9219,
    lng: 151.1284,
  });
  const { id: jobId } = await office.post('/jobs', {
    clientId: client.id,
    title: 'Floodlight upgrade',
  });
  const northTask = await office.post('/tasks', {
    jobId,
    name: 'North tower LED heads',
    estHours: 6,
    assigneeIds: [sparky.id, apprentice.id],
    start: at(2, '07:30'),
    end: at(2, '13:30'),
    lat: -33.9211,
    lng: 151.1279,
  });
  await office.post('/tasks', {
    jobId,
    name: 'South tower LED heads',
    estHours: 6,
    lat: -33.9228,
    lng: 151.1291,
  });
  await apprentice.post('/work-records', {
    taskId: northTask.id,
    start: at(-3, '15:30'),
    end: at(-3, '16:30'),
    notes: 'Measured the cross-arms and checked the isolator.',
    lat: -33.9213,
    lng: 151.1289,
  });
}

/** A call-out that nobody has taken yet. */
async function seedUnassignedCallOut({ office }: Firm): Promise<void> {
  const client = await office.post('/clients', {
    name: 'Rosa Marchetti',
    email: 'rosa.marchetti@mail.example',
    phone: '0491 570 157',
    address: '17 Lantern Street, Leichhardt NSW 2040',
    lat: -33.8818,
    lng: 151.1562,
  });
  const job = await office.post('/jobs', { clientId: client.id, title: 'Safety switch tripping' });
  await office.post('/tasks', {
    jobId: job.id,
    name: 'Trace the fault',
    estHours: 1.5,
    start: at(0, '15:00'),
    end: at(0, '16:30'),
  });
}

/** Puts the apprentice on the team map. */
async function seedTeamPosition({ apprentice }: Firm): Promise<void> {
  const openEntries = await apprentice.list('/time-entries?clockOut=null');
  if (openEntries.length === 0) {
    const clockIn = new Date(Date.now() - HOUR_MS).toISOString();
    await apprentice.post('/time-entries/clock-in', { at: clockIn });
  }
  await apprentice.post('/positions', { lat: -33.8884, lng: 151.1297 });
}

export async function seedFieldWork(firm: Firm): Promise<void> {
  await seedSportsGround(firm);
  await seedUnassignedCallOut(firm);
  await seedTeamPosition(firm);
}
