import uniq from 'lodash/uniq';

export function findDuplicates<Value>(values: Value[]): Value[] {
  return uniq(values.filter((value, index) => values.indexOf(value) !== index));
}

/** Reports duplicate ids, then each message of `checkRow` prefixed with the row's id. */
export function checkRows<Row extends { id: string }>(rows: Row[], checkRow: (row: Row) => string[]): string[] {
  return [
    ...findDuplicates(rows.map(row => row.id)).map(id => `${id}: duplicate id`),
    ...rows.flatMap(row => checkRow(row).map(message => `${row.id}: ${message}`)),
  ];
}
