/** What `GET /submissions.xlsx` answers with. */
export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
