import { foldIdentifier, foldName } from './text';
import type { AccessRecord } from './types';
import type { AccessFormValues } from './validation';

type FilledName = 'name' | 'docId' | 'destination';

/** What a suggestion wrote into the access form. */
export interface Autofill {
  entryId: string;
  /** The form's values just after the suggestion was picked. */
  values: AccessFormValues;
  /** The optional fields that came from the entry and were not typed. */
  filledNames: FilledName[];
}

/** Empties those of `names` that still hold what `autofill` wrote. */
function clearFields(values: AccessFormValues, autofill: Autofill, names: FilledName[]) {
  const uneditedNames = names.filter(
    (name) => autofill.filledNames.includes(name) && values[name] === autofill.values[name],
  );
  return { ...values, ...Object.fromEntries(uneditedNames.map((name) => [name, ''])) };
}

/**
 * Fills the empty fields of `values` from an earlier `entry`, in place of a `previous` autofill.
 * The entry's note belongs to that visit, and its document to its driver.
 */
export function createAutofill(
  values: AccessFormValues,
  entry: AccessRecord,
  previous: Autofill | null,
): Autofill {
  const typed = previous ? clearFields(values, previous, previous.filledNames) : values;
  // For a person, the typed name is only the start of the entry's.
  const isVehicle = typed.subject === 'vehicle' && entry.subject === 'vehicle';
  const typedDriver = isVehicle ? typed.name.trim() : '';
  const isSameDriver = typedDriver === '' || foldName(typedDriver) === foldName(entry.name ?? '');

  const filledNames: FilledName[] = [];
  if (typedDriver === '') {
    filledNames.push('name');
  }
  if (typed.docId.trim() === '' && isSameDriver) {
    filledNames.push('docId');
  }
  if (typed.destination.trim() === '') {
    filledNames.push('destination');
  }
  const filledValues = Object.fromEntries(filledNames.map((name) => [name, entry[name] ?? '']));
  return {
    entryId: entry.id,
    values: { ...typed, ...filledValues, subject: entry.subject, plate: entry.plate ?? '' },
    filledNames,
  };
}

/**
 * Removes the filled values that a changed plate or name has made wrong: all of them for another
 * visitor, which ends the autofill, and only the document for another driver.
 */
export function removeStaleValues(values: AccessFormValues, autofill: Autofill) {
  const picked = autofill.values;
  const isSameName = foldName(values.name) === foldName(picked.name);
  const isSamePlate = foldIdentifier(values.plate) === foldIdentifier(picked.plate);
  if (!(picked.subject === 'vehicle' ? isSamePlate : isSameName)) {
    return { values: clearFields(values, autofill, autofill.filledNames), autofill: null };
  }
  return { values: isSameName ? values : clearFields(values, autofill, ['docId']), autofill };
}
