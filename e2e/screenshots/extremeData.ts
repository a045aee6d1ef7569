export const LONG_CREDITOR_NAME =
  'Elektrizitätsversorgungsgenossenschaft Oberlindau und Umgebung';
export const MAX_AMOUNT = '999999.99';
