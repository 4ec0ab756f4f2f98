import { foldIdentifier, foldName, foldText } from './text';
import type { AccessRecord } from './types';

export type VisitorFields = Pick<
  AccessRecord,
  'subject' | 'plate' | 'name' | 'docId' | 'destination'
>;

/** A visitor's fields, folded for comparison. A missing field is the empty string. */
interface VisitorKeys {
  plate: string;
  name: string;
  destination: string;
  /** What only one visitor can have: a vehicle's plate or a person's document id. */
  identifier: string;
}

const DIGIT = /\p{N}/u;
const keysByVisitor = new WeakMap<VisitorFields, VisitorKeys>();

function buildVisitorKeys(visitor: VisitorFields): VisitorKeys {
  const name = foldName(visitor.name ?? '');
  const destination = foldText(visitor.destination ?? '');
  if (visitor.subject === 'vehicle') {
    // A plate of only separators would fold to nothing.
    const plate = foldIdentifier(visitor.plate ?? '') || (visitor.plate ?? '');
    return { plate, name, destination, identifier: `plate/${plate}` };
  }
  // Text without a digit, such as "n/a" or "passport", is typed for many different people.
  const docId = foldIdentifier(visitor.docId ?? '');
  return { plate: '', name, destination, identifier: DIGIT.test(docId) ? `document/${docId}` : '' };
}

/** The result is cached by the identity of `visitor`, which must not be mutated. */
export function getVisitorKeys(visitor: VisitorFields): VisitorKeys {
  let keys = keysByVisitor.get(visitor);
  if (!keys) {
    keys = buildVisitorKeys(visitor);
    keysByVisitor.set(visitor, keys);
  }
  return keys;
}

/** Compares by plate or document id when both have one, and otherwise by name. */
export function canBeSameVisitor(first: VisitorFields, second: VisitorFields): boolean {
  const firstKeys = getVisitorKeys(first);
  const secondKeys = getVisitorKeys(second);
  if (firstKeys.identifier && secondKeys.identifier) {
    return firstKeys.identifier === secondKeys.identifier;
  }
  return first.subject === second.subject && firstKeys.name === secondKeys.name;
}

/** Returns the plate of a vehicle or the name of a person, as stored. */
export function getVisitorLabel(visitor: VisitorFields): string {
  return (visitor.subject === 'vehicle' ? visitor.plate : visitor.name) ?? '';
}
