import { buildEntry } from '../../e2e/support/accessRecords';
import { createAutofill, removeStaleValues } from './autofill';

const DETAILS = { name: 'Courier', docId: '00123', destination: 'Tower B' };
const VEHICLE = buildEntry(0, { ...DETAILS, plate: 'KLM4821', note: 'Two parcels' });
const PERSON = buildEntry(0, DETAILS);

function pickEntry(entry, typedValues = {}, previous = null) {
  const emptyValues = { plate: '', name: '', docId: '', destination: '', note: '' };
  const values = { direction: 'in', subject: entry.subject, ...emptyValues, ...typedValues };
  return createAutofill(values, entry, previous);
}

function editAfterPick(entry, changes) {
  const autofill = pickEntry(entry);
  return removeStaleValues({ ...autofill.values, ...changes }, autofill).values;
}

describe('createAutofill', () => {
  it('fills every field but the note', () => {
    expect(pickEntry(VEHICLE).values).toMatchObject({ ...DETAILS, plate: 'KLM4821', note: '' });
  });

  it('keeps what was typed', () => {
    const typedValues = { name: 'Plumber', docId: '777', destination: 'Lobby' };

    expect(pickEntry(VEHICLE, typedValues).values).toMatchObject(typedValues);
  });

  it('does not give another driver the earlier driver’s document', () => {
    expect(pickEntry(VEHICLE, { name: 'Plumber' }).values.docId).toBe('');
  });

  it('completes a partly typed name of a person', () => {
    expect(pickEntry(PERSON, { name: 'cou' }).values.name).toBe('Courier');
  });

  it('replaces the values of an earlier pick', () => {
    const previous = pickEntry(VEHICLE);

    const { values } = pickEntry(buildEntry(0, { plate: 'XYZ789' }), previous.values, previous);

    expect(values).toMatchObject({ plate: 'XYZ789', name: '', docId: '', destination: '' });
  });
});

describe('removeStaleValues', () => {
  it.each([
    ['another plate', VEHICLE, { plate: 'KLM4822' }, { name: '', docId: '', destination: '' }],
    ['another driver', VEHICLE, { name: 'Plumber' }, { docId: '', destination: 'Tower B' }],
    ['another person', PERSON, { name: 'Plumber' }, { docId: '', destination: '' }],
  ])('clears what does not belong to %s', (_case, entry, changes, expected) => {
    expect(editAfterPick(entry, changes)).toMatchObject(expected);
  });

  it('keeps the values when only the separators of the plate change', () => {
    expect(editAfterPick(VEHICLE, { plate: 'klm-4821' })).toMatchObject(DETAILS);
  });

  it('keeps a filled value that was edited', () => {
    const values = editAfterPick(VEHICLE, { plate: 'KLM4822', destination: 'Lobby' });

    expect(values.destination).toBe('Lobby');
  });
});
