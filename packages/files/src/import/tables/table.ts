export interface Row {
  /** 1-based, as in a spreadsheet. */
  number: number;
  /** Trimmed. */
  cells: string[];
}

export interface TableHead {
  headings: string[];
  /** Lines above the headings, which may state a unit. */
  preamble: string[];
  /** Set if the file format determines the decimal mark. */
  decimalMark?: string;
  /** Days to add to a serial date, for a workbook in the 1904 date system. */
  serialDayOffset?: number;
  json?: boolean;
}

/** A batch of rows. All parts of one table share the same `head` object. */
export interface TablePart {
  head: TableHead;
  rows: Row[];
}
