import {
  addMember,
  createTeam,
  expect,
  getServerRecords,
  openFromMore,
  openTab,
  pressButton,
  test,
} from '../support/playwright';

test('a guard scans the QR code that the supervisor’s phone drew', async ({ openPhone }) => {
  const team = await createTeam();
  const supervisor = await openPhone({ member: team.supervisor, theme: 'dark' });
  const guard = await openPhone({ member: await addMember(team, 'guard') });

  const qrPicture = await test.step('the supervisor adds checkpoints and opens one', async () => {
    await openFromMore(supervisor, 'Checkpoints');
    await pressButton(supervisor, 'Add checkpoints');
    await supervisor.page.getByLabel('Checkpoint names').fill('1. Loading dock\n2. Roof door');
    await pressButton(supervisor, 'Add 2 checkpoints');
    await pressButton(supervisor, /Loading dock/);
    return supervisor.page.getByRole('img', { name: 'QR code of Loading dock' }).screenshot();
  });

  await test.step('the guard scans it', async () => {
    await guard.setCameraPicture(qrPicture);
    await pressButton(guard, 'Scan checkpoint');
    await expect(guard.page.getByRole('heading', { name: 'Loading dock' })).toBeVisible();
    await expect(guard.page.getByText('1 of 2 this round')).toBeVisible();
    await expect
      .poll(() => getServerRecords(team, 'patrol-scan'))
      .toMatchObject([{ method: 'qr' }]);
  });

  await test.step('the scan appears on the supervisor’s phone unasked', async () => {
    await pressButton(supervisor, 'Back');
    await expect(supervisor.page.getByRole('heading', { name: 'Patrol order' })).toBeVisible();
    await pressButton(supervisor, 'Back');
    await openTab(supervisor, 'Records');
    await expect(supervisor.page.getByRole('button', { name: 'Loading dock' })).toBeVisible();
  });
});
