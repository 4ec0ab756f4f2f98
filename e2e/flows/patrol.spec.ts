import { addMember, createTeam, expect, getServerRecords, test } from '../support/playwright';

test('a guard scans the QR code that the supervisor’s phone drew', async ({ openPhone }) => {
  const team = await createTeam();
  const { page: supervisorPage } = await openPhone({ member: team.supervisor, theme: 'dark' });
  const guard = await openPhone({ member: await addMember(team, 'guard') });

  const qrPicture = await test.step('the supervisor adds checkpoints and opens one', async () => {
    await supervisorPage.getByRole('tab', { name: 'More' }).click();
    await supervisorPage.getByRole('button', { name: 'Checkpoints' }).click();
    await supervisorPage.getByRole('button', { name: 'Add checkpoints' }).click();
    await supervisorPage.getByLabel('Checkpoint names').fill('1. Loading dock\n2. Roof door');
    await supervisorPage.getByRole('button', { name: 'Add 2 checkpoints' }).click();
    await supervisorPage.getByRole('button', { name: 'Loading dock' }).click();
    return supervisorPage.getByRole('img', { name: 'QR code of Loading dock' }).screenshot();
  });

  await test.step('the guard scans it', async () => {
    await guard.setCameraPicture(qrPicture);
    await guard.page.getByRole('button', { name: 'Scan checkpoint' }).click();
    await expect(guard.page.getByRole('heading', { name: 'Loading dock' })).toBeVisible();
    await expect(guard.page.getByText('1 of 2 this round')).toBeVisible();
    await expect
      .poll(() => getServerRecords(team, 'patrol-scan'))
      .toMatchObject([{ method: 'qr' }]);
  });

  await test.step('the scan appears on the supervisor’s phone unasked', async () => {
    await supervisorPage.getByRole('button', { name: 'Back' }).click();
    await expect(supervisorPage.getByRole('heading', { name: 'Patrol order' })).toBeVisible();
    await supervisorPage.getByRole('button', { name: 'Back' }).click();
    await supervisorPage.getByRole('tab', { name: 'Records' }).click();
    await expect(supervisorPage.getByRole('button', { name: 'Loading dock' })).toBeVisible();
  });
});
