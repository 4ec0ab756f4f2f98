import { cleanText, collapseSpaces, countCodePoints, foldText } from './text';
import type { Checkpoint } from './types';
import { MAX_LENGTH } from './validation';

/** The server's limit for one request. */
export const MAX_NEW_CHECKPOINT_COUNT = 200;

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
const CELL_SEPARATOR = /[\t;]/;
/** A dash or asterisk needs a space after it, so that "-1 Parking" keeps its sign. */
const BULLET = /^(?:[-–—*+](?:\s+|$)|[•◦▪●○‣·☐☑✓✔✅]\uFE0F?\s*)?(?:\[[ xX]?\]\s*)?/;
/** "1. ", "2)Dock", "(3) ", "4 - " or a spreadsheet's number column; not "2.1" or "101 - ". */
const LIST_NUMBER = /^(?:\(?\d{1,3}(?:\.-|[.),])(?!\d)\s*|\d{1,3}[\t;]|\d{1,2}\s+[-–]\s+)/;
/** What empty spreadsheet cells and the punctuation of a list leave around a name. */
const OUTER_SEPARATORS = /^[\s,;]+|[\s,;]+$/g;
const QUOTED_NUMBER = /^"(\d{1,3})"/;
/** A blank line, a rule such as "-----", or a Markdown fence. */
const NO_NAME = /^(?:[-_=*~]*|```\w*)$/;
const QUOTED_TEXT = /^["“]((?:[^"“”]|"")*)["”]$/;

export interface NameList {
  names: string[];
  /** Lines that title the list or a part of it. */
  headings: string[];
}

export interface NameEntry {
  name: string;
  /** Only a `new` name is added. `repeated` occurs earlier in the same text. */
  status: 'new' | 'repeated' | 'existing' | 'retired' | 'tooLong' | 'heading';
}

/** Compares names without case, accents and repeated spaces. */
export function findCheckpointByName(checkpoints: readonly Checkpoint[], name: string) {
  const foldedName = foldText(name);
  return checkpoints.find((checkpoint) => foldText(checkpoint.name) === foldedName);
}

function cleanName(item: string): string {
  const text = item.replace(OUTER_SEPARATORS, '');
  return collapseSpaces(QUOTED_TEXT.exec(text)?.[1]?.replace(/""/g, '"') ?? text);
}

/** A number is part of the name when it is the only one or tells names apart, as in "1. OG". */
function isNumberedList(items: readonly string[]): boolean {
  const numberedItems = items.filter((item) => LIST_NUMBER.test(item));
  return new Set(numberedItems.map((item) => item.replace(LIST_NUMBER, ''))).size > 1;
}

/**
 * Splits typed or pasted `text` into names, one a line, without bullets, list numbers and quotes.
 * A single line is split at tabs and semicolons, as a spreadsheet row. A heading is a line without
 * a list number that ends in a colon or precedes a numbered list.
 */
export function parseNameList(text: string): NameList {
  const lines = cleanText(text).split(LINE_BREAK);
  const items = lines
    .flatMap((line) => (lines.length === 1 ? line.split(CELL_SEPARATOR) : line))
    .map((item) => item.trim().replace(BULLET, '').replace(QUOTED_NUMBER, '$1'));
  const isNumbered = isNumberedList(items);
  const hasNumber = (item: string) => isNumbered && LIST_NUMBER.test(item);
  const firstNumberedIndex = items.findIndex(hasNumber);

  const list: NameList = { names: [], headings: [] };
  for (const [index, item] of items.entries()) {
    const name = cleanName(hasNumber(item) ? item.replace(LIST_NUMBER, '') : item);
    const isHeading = index < firstNumberedIndex || (!hasNumber(item) && name.endsWith(':'));
    if (!NO_NAME.test(name)) {
      list[isHeading ? 'headings' : 'names'].push(name);
    }
  }
  return list;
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
