import { foldIdentifier, foldText } from './text';
import type { Checkpoint, LogRecord } from './types';

const PUNCTUATION = /[^\p{L}\p{N} ]+/gu;
const SINGLE_LETTER = /^[a-z]$/;

export type RecordMatcher = (record: LogRecord) => boolean;

const searchTextByRecord = new WeakMap<LogRecord, string>();

/** Keeps the spaces, so that a term cannot match across two words by accident. */
function foldWords(text: string): string {
  return foldText(text).replace(PUNCTUATION, '');
}

function listSearchedFields(record: LogRecord): (string | null)[] {
  switch (record.kind) {
    case 'access': {
      const { plate, name, docId, destination, note } = record;
      return [plate, name, docId && foldIdentifier(docId), destination, note];
    }
    case 'log-note':
      return [record.text];
    case 'shift':
      return [record.handoverNote];
    case 'patrol-scan':
      return [];
  }
}

function getSearchText(record: LogRecord): string {
  let searchText = searchTextByRecord.get(record);
  if (searchText === undefined) {
    searchText = foldWords(listSearchedFields(record).join(' '));
    searchTextByRecord.set(record, searchText);
  }
  return searchText;
}

/** Lists each word of `query` in two spellings: "B-12" finds both "B12" and "B 12". */
function listTerms(query: string) {
  return foldText(query)
    .split(' ')
    .map((word) => ({
      joined: word.replace(PUNCTUATION, ''),
      spaced: word.replace(PUNCTUATION, ' ').trim(),
    }))
    .filter(({ joined }) => joined !== '');
}

/**
 * Returns a test that each single letter of `words` is a word of a text too, unless the text holds
 * `words` in sequence. Otherwise "Tower B" would find a plumber in Tower A.
 */
function createLetterMatcher(words: string[]) {
  const letterPatterns = words
    .filter((word) => SINGLE_LETTER.test(word))
    .map((letter) => new RegExp(`(^| )${letter}($|[ \\d])`));
  const sequences = [words.join(' '), words.join('')];
  return (text: string) =>
    letterPatterns.every((pattern) => pattern.test(text)) ||
    sequences.some((sequence) => text.includes(sequence));
}

/**
 * Returns a test for records that hold every word of `query`, ignoring case, accents and
 * separators. A patrol scan matches by the name of its checkpoint.
 */
export function createRecordMatcher(
  query: string,
  checkpoints: readonly Pick<Checkpoint, 'id' | 'name'>[],
): RecordMatcher {
  const terms = listTerms(query);
  const hasAllLetters = createLetterMatcher(terms.map(({ joined }) => joined));
  const hasAllTerms = (text: string) =>
    terms.length > 0 &&
    terms.every(({ joined, spaced }) => text.includes(joined) || text.includes(spaced)) &&
    hasAllLetters(text);
  const matchingCheckpointIds = new Set(
    checkpoints.filter(({ name }) => hasAllTerms(foldWords(name))).map(({ id }) => id),
  );
  return (record) =>
    record.kind === 'patrol-scan'
      ? matchingCheckpointIds.has(record.checkpointId)
      : hasAllTerms(getSearchText(record));
}
