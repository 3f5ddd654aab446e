export interface Row {
  /** Counted from 1, as a spreadsheet would show it. */
  number: number;
  /** Trimmed. */
  cells: string[];
}

export interface TableHead {
  headings: string[];
  /** Lines above the headings, which may state a unit. */
  preamble: string[];
  /** Where the kind of file settles it. */
  decimalMark?: string;
  /** Days to add to a serial date, for a workbook in the 1904 date system. */
  serialDayOffset?: number;
  json?: boolean;
}

/** Some rows of a table. Each part of one table has the same `head` object. */
export interface TablePart {
  head: TableHead;
  rows: Row[];
}
