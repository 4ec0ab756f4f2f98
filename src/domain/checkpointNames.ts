import { cleanText, countCodePoints, foldText } from './text';
import type { Checkpoint } from './types';
import { MAX_LENGTH } from './validation';

/** The server's limit for one request. */
export const MAX_NEW_CHECKPOINT_COUNT = 200;

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
/** A dash or asterisk needs a space after it, so that "-1 Parking" keeps its sign. */
const BULLET = /^(?:[-–—*+](?:\s+|$)|[•◦▪●○‣·☐]\s*)/;
/** "1. ", "2)Dock", "(3) ", "4 - " or a spreadsheet's number column; not "2.1" or "101 - ". */
const LIST_NUMBER = /^(?:\(?\d{1,3}[.)](?!\d)\s*|\d{1,3}\t|\d{1,2}\s+[-–]\s+)/;

export interface NameEntry {
  name: string;
  /** Only a `new` name is added. `repeated` occurs earlier in the same text. */
  status: 'new' | 'repeated' | 'existing' | 'retired' | 'tooLong';
}

/** Compares names without case, accents and repeated spaces. */
export function findCheckpointByName(checkpoints: readonly Checkpoint[], name: string) {
  const foldedName = foldText(name);
  return checkpoints.find((checkpoint) => foldText(checkpoint.name) === foldedName);
}

/**
 * Splits typed or pasted `text` into names, one a line, without bullets and list numbers. A single
 * line is split at its tabs, as a copied spreadsheet row. A lone number, as in "1. OG", is kept.
 */
export function splitNames(text: string): string[] {
  const lines = cleanText(text).split(LINE_BREAK);
  const items = lines
    .flatMap((line) => (lines.length === 1 ? line.split('\t') : line))
    .map((item) => item.trim().replace(BULLET, ''));
  const isNumberedList = items.filter((item) => LIST_NUMBER.test(item)).length > 1;
  return items
    .map((item) => (isNumberedList ? item.replace(LIST_NUMBER, '') : item))
    .map((item) => item.replace(/\s+/g, ' ').trim())
    .filter((name) => name !== '');
}

/** Tells for each of `names` whether it will be added to `checkpoints`, or why not. */
export function classifyNames(names: string[], checkpoints: readonly Checkpoint[]): NameEntry[] {
  const statusByFoldedName = new Map<string, NameEntry['status']>(
    checkpoints.map(({ name, active }) => [foldText(name), active ? 'existing' : 'retired']),
  );
  return names.map((name) => {
    if (countCodePoints(name) > MAX_LENGTH.name) {
      return { name, status: 'tooLong' };
    }
    const foldedName = foldText(name);
    const status = statusByFoldedName.get(foldedName) ?? 'new';
    if (status === 'new') {
      statusByFoldedName.set(foldedName, 'repeated');
    }
    return { name, status };
  });
}
