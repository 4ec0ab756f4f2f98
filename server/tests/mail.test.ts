import { expect, test } from 'vitest';
import { buildEmail } from './support/builders.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

test.each([
  ['en-GB', 'is your Dutybook code'],
  ['es-MX,en;q=0.8', 'es tu código'],
  ['pt-BR', 'é o seu código'],
  ['en;q=0.2, de, pt;q=0.7', 'é o seu código'],
  ['ja', 'is your Dutybook code'],
  ['constructor', 'is your Dutybook code'],
])('the code e-mail for Accept-Language %s says "%s"', async (language, expectedSubject) => {
  const email = buildEmail();

  await server.anonymous.post('/auth/code', { email }, { 'accept-language': language });

  expect(server.getLatestMail(email).subject).toContain(expectedSubject);
});

test.each([
  ['en', 'Control room added you to Quay Security as a guard.'],
  ['es', 'Control room te agregó a Quay Security como guardia.'],
  ['pt-BR', 'Control room adicionou você a Quay Security como vigilante.'],
])(
  'the invitation in %s names the inviter, the organization and the role',
  async (language, expectedText) => {
    const team = await server.createTeam();

    const { body } = await team.inviteMember({}, { 'accept-language': language });

    expect(server.getLatestMail(body.email).text).toContain(expectedText);
  },
);

test('the invitation names the assigned facilities', async () => {
  const team = await server.createTeam();
  const facilityIds = [team.facilityId, await team.addFacility('Depot')];

  const { body } = await team.inviteMember({ facilityIds });

  expect(server.getLatestMail(body.email).text).toContain('You have access to Towers and Depot.');
});

test("a supervisor's invitation names no single facility", async () => {
  const team = await server.createTeam();

  const { body } = await team.inviteMember({ role: 'supervisor' });

  expect(server.getLatestMail(body.email).text).not.toContain('You have access to');
});

test("a client's invitation points to the web panel", async () => {
  const team = await server.createTeam();

  const { body } = await team.inviteMember({ role: 'client' });

  expect(server.getLatestMail(body.email).text).toContain('web panel');
});

test('markup in a name is shown as typed', async () => {
  const team = await server.createTeam('<b>Dock</b> & yard');

  const mail = server.getLatestMail((await team.inviteMember()).body.email);

  expect(mail.html).toContain('&lt;b&gt;Dock&lt;/b&gt; &amp; yard');
  expect(mail.text).toContain('<b>Dock</b> & yard');
});

test('a line break in a name stays inside the subject header', async () => {
  const team = await server.createTeam('Dock\r\nX-Extra: yes');

  const mail = server.getLatestMail((await team.inviteMember()).body.email);

  expect(mail.subject).toMatch(/^Join Dock\s+X-Extra: yes on Dutybook$/);
});
