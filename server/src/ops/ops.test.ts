import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createThrowawayDatabase, dropDatabase } from '@furasira/dev/server/databases';
import { addConsultation } from '@furasira/test/consultations';
import { addCourierOnShift } from '@furasira/test/deliveries';
import { addOrder } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { addVisit } from '@furasira/test/wellness';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverPath } from '../platform/paths';
import { runOps } from './commands';

const server = useServer({ startAt: new Date() });

async function run(databaseUrl: string, ...words: string[]) {
  const output = { stdout: '', stderr: '' };
  vi.stubEnv('DATABASE_URL', databaseUrl);
  vi.spyOn(console, 'log').mockImplementation((line) => (output.stdout += `${line}\n`));
  vi.spyOn(console, 'error').mockImplementation((line) => (output.stderr += `${line}\n`));
  const failed = (await runOps(words)) !== 0;
  vi.unstubAllEnvs().restoreAllMocks();
  return { failed, ...output };
}

const attempt = (...words: string[]) => run(server.services.settings.DATABASE_URL, ...words);

async function ops(...words: string[]) {
  const { failed, stdout, stderr } = await attempt(...words);
  expect(failed, stderr).toBe(false);
  return stdout;
}

async function fileOf(...lines: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'furasira-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'table.csv'), lines.join('\r\n'), 'latin1');
  return join(folder, 'table.csv');
}

test('on an empty database, a dry run writes nothing and a second import changes nothing', async () => {
  const url = await createThrowawayDatabase();
  onTestFinished(() => dropDatabase(url));
  const file = await fileOf('Jours fériés', 'Fête;Date', 'Tabaski;16/05/2027', 'Noël;25 décembre 2027');

  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'ops', '--', 'import', 'holidays', file, '--dry-run'],
    {
      cwd: serverPath('..'),
      env: { ...process.env, DATABASE_URL: url },
    },
  );
  expect(stdout).toContain('1 added, 0 changed, 1 unchanged');
  expect((await run(url, 'import', 'holidays', file)).stdout).toContain('1 added');
  expect((await run(url, 'import', 'holidays', file)).stdout).toContain('0 added, 0 changed, 2 unchanged');
});

test('imported medicines, pharmacies and stock become offers', async () => {
  const pharmacies = await fileOf(
    'Id;Nom;Latitude;Longitude;Tél.',
    'p1;Pharmacie du Pont;12,62;-7,99;20 22 33 44',
  );
  await ops(
    'import',
    'medicines',
    await fileOf('Nom;DCI;Dosage;Forme;Ordonnance', 'Zorbital;Zorbine;5 mg;Gélule;non'),
  );
  await ops('import', 'pharmacies', pharmacies);
  expect(await ops('import', 'pharmacies', pharmacies)).toContain('0 added, 0 changed, 1 unchanged');
  expect(
    await ops(
      'import',
      'stock',
      await fileOf('Pharmacie;Produit;Prix', 'p1;ZORBITAL 5MG;1 500 F', 'p1;Zorbital 10 mg;2000'),
    ),
  ).toMatch(/Line 3 left out: .* another strength.*\n1 added/);

  const patient = await server.addUser();
  await ops('grant', 'tier', patient.phone, 'premium');
  const [medicine] = (await patient.call('GET /medicines', { query: { q: 'zorbital' } })).items;
  const offers = await patient.call('GET /medicines/:id/offers', {
    params: medicine!,
    query: { lat: 12.62, lng: -8 },
  });
  expect(medicine).toMatchObject({ form: 'capsule', prescriptionOnly: false });
  expect(offers.items).toMatchObject([{ priceXof: 1500, pharmacy: { name: 'Pharmacie du Pont' } }]);

  await ops('revoke', 'tier', patient.phone);
  expect((await patient.call('GET /me')).tier).toBe('none');
});

test('a change of role ends the person’s sessions and sockets', async () => {
  const user = await server.addUser();
  const { socket } = await listen(user);
  const account = () =>
    server.db.selectFrom('users').selectAll().where('id', '=', user.userId).executeTakeFirstOrThrow();

  const added = await ops(
    'add',
    'pharmacy',
    '--name',
    'Pharmacie Témoin',
    '--lat',
    '12.65',
    '--lng',
    '-8.01',
  );
  await ops('grant', 'role', user.phone.replace('+', '00'), 'pharmacy', '--pharmacy', 'pharmacie temoin');
  expect(added).toContain((await account()).pharmacyId);
  expect((await user.attempt('GET /me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);

  await ops('revoke', 'role', user.phone);
  expect(await account()).toMatchObject({ role: 'patient', pharmacyId: null });
});

test('neither a courier nor their customer changes role during a delivery', async () => {
  const courier = await addCourierOnShift(server);
  const { order, params, patient } = await addOrder(server, { status: 'out_for_delivery', courier });
  expect((await attempt('revoke', 'role', courier.phone)).stderr).toContain('a delivery under way');
  expect((await attempt('grant', 'role', patient.phone, 'support')).stderr).toContain('an open order');

  await courier.call('POST /deliveries/:id/hand-over', { params, body: { code: order.handoverCode! } });
  await ops('revoke', 'role', courier.phone);
  expect(await patient.call('GET /couriers/on-shift')).toEqual({ count: 0 });
  await ops('grant', 'role', patient.phone, 'support');
});

test('the bookings of a doctor or provider end with their role, and the patient is told', async () => {
  const patient = await server.addUser();
  const practitioners = [
    (await addConsultation(server, patient)).doctor,
    (await addConsultation(server, patient, { status: 'waiting' })).doctor,
    (await addVisit(server, patient)).provider,
  ];
  for (const { phone } of practitioners) await ops('revoke', 'role', phone);

  expect((await patient.call('GET /tracking')).items).toEqual([]);
  const { items } = await patient.call('GET /notifications');
  expect(items.filter(({ kind }) => kind.endsWith('_cancelled'))).toHaveLength(3);
});

test('a gift of a lower tier does not end a higher one', async () => {
  const vip = await server.addUser({ tier: 'vip' });
  expect((await attempt('grant', 'tier', vip.phone, 'freemium')).stderr).toContain('a higher tier');
  expect((await vip.call('GET /me')).tier).toBe('vip');
});

test('a failure is one line that names the cause, and writes nothing', async () => {
  const swapped = await fileOf('Nom,Lat,Lng', 'Pharmacie Juste,12.6,-8', 'Pharmacie Inversée,-8,12.6');
  const failures = [
    [await attempt('import', 'pharmacies', swapped), /^error: line 3: .* not a place in Mali.*\n$/],
    [
      await attempt('grant', 'role', '66 00 00 01', 'doctor', '--name', 'Dr Sy'),
      /^error: a doctor needs --place.*\n$/,
    ],
    [await run('', 'list', 'staff'), /^error: DATABASE_URL: set it.*\n$/],
  ] as const;
  for (const [outcome, message] of failures)
    expect(outcome).toEqual({ failed: true, stdout: '', stderr: expect.stringMatching(message) });

  expect(
    await server.db.selectFrom('pharmacies').selectAll().where('name', '=', 'Pharmacie Juste').execute(),
  ).toEqual([]);
  expect(await server.db.selectFrom('users').selectAll().where('name', '=', 'Dr Sy').execute()).toEqual([]);
});

test('a list of pharmacies fills gaps, but leaves staff their own pin, and an id to its pharmacy', async () => {
  const { staff, lat } = await addPharmacy(server, { name: 'Pharmacie Étoile', phone: null });
  const header = 'Code;Nom;Lat;Lng;Téléphone';
  expect(
    await ops('import', 'pharmacies', await fileOf(header, 'e7;Pharmacie Etoile;12,621;-7,995;76.11.22.33')),
  ).toContain('0 added, 1 changed');
  expect(await staff.call('GET /pharmacy')).toMatchObject({ lat, phone: '+22376112233' });

  const { stderr } = await attempt(
    'import',
    'pharmacies',
    await fileOf(header, 'e7;Pharmacie de Kayes;14,44;-11,44;'),
  );
  expect(stderr).toContain('the id "e7" belongs to pharmacy');
});

test('a doctor who has never signed in is enrolled, listed and retired', async () => {
  const patient = await server.addUser();
  const doctors = async () => (await patient.call('GET /doctors')).items;
  const details = ['--name', 'Awa Sy', '--specialty', 'paediatrics', '--place', 'Clinique du Pont'];

  expect(await ops('grant', 'role', 'Awa.Sy@example.org', 'doctor', ...details)).toContain('(new account)');
  expect(await ops('list', 'staff')).toContain('doctor\tawa.sy@example.org\tAwa Sy');
  expect(await doctors()).toMatchObject([{ name: 'Awa Sy', specialty: 'paediatrics' }]);

  await ops('revoke', 'role', 'awa.sy@example.org');
  expect(await doctors()).toEqual([]);
});

test('a holiday declared at short notice reaches the duty calendar, and can be taken back', async () => {
  const { staff } = await addPharmacy(server);
  await ops('add', 'holiday', '10/03/2027', 'Fête du Ramadan');
  const { holidays } = await staff.call('GET /pharmacy/duty', { query: { from: '2027-03-01' } });
  expect(holidays.map(({ day }) => day)).toEqual(['2027-03-10', '2027-03-26']);

  await ops('remove', 'holiday', '2027-03-10');
  expect(await ops('list', 'holidays', '2027')).toMatch(/2027-01-20.*\n2027-03-26/);
});
