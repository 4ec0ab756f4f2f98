import { createTeam } from '../../../e2e/support/builders';
import { openHeadlessPhone } from '../../../e2e/support/headlessPhone';

test('keeps no copy of the photo of a record that could not be saved', async () => {
  const { supervisor } = await createTeam();
  const phone = await openHeadlessPhone(supervisor, { isOnline: false });
  const draftPhotoPath = await phone.takePhoto();
  // A closed outbox refuses the record after its photo is copied, as a nearly full disk does.
  await phone.session.closeSession();

  await expect(phone.saveEntry({}, { draftPhotoPath })).rejects.toThrow('the outbox is closed');

  expect(await phone.device.files.getDocumentPaths()).toEqual([draftPhotoPath]);
});
