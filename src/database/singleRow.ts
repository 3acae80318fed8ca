/** The primary key in tables that hold exactly one row. */
export const SINGLE_ROW_ID = 1;
