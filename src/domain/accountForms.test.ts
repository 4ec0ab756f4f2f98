import { registrationSchema } from './accountForms';

const values = { displayName: ' North gate ', email: 'gate@example.com', organizationName: '' };

it('names the organization after the person when its name is blank', () => {
  const fields = registrationSchema.parse({ ...values, organizationName: '  ' });

  expect(fields.organizationName).toBe('North gate');
});

it('keeps a typed organization name', () => {
  const fields = registrationSchema.parse({ ...values, organizationName: ' Harbour Security ' });

  expect(fields.organizationName).toBe('Harbour Security');
});

it('refuses an organization name of 201 characters', () => {
  const { error } = registrationSchema.safeParse({ ...values, organizationName: 'a'.repeat(201) });

  expect(error?.issues).toMatchObject([{ path: ['organizationName'], message: 'tooLong.name' }]);
});
