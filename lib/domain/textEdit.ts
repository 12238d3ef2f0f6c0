/** The replacement of `removedLength` characters at `startIndex` by `insertedLength` others. */
export interface TextEdit {
  startIndex: number;
  removedLength: number;
  insertedLength: number;
}

/** Returns the smallest single edit that turns `before` into `after`. */
export function findTextEdit(before: string, after: string): TextEdit {
  const maxSharedLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && before[prefixLength] === after[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    before[before.length - suffixLength - 1] === after[after.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  return {
    startIndex: prefixLength,
    removedLength: before.length - prefixLength - suffixLength,
    insertedLength: after.length - prefixLength - suffixLength,
  };
}

export function countEditedCharacters(before: string, after: string): number {
  const { removedLength, insertedLength } = findTextEdit(before, after);
  return removedLength + insertedLength;
}
