/** Some systems write every number with a decimal. */
export const withoutDecimal = (employeeNumber: string) =>
  employeeNumber.trim().replace(/^(\d+)[.,]0+$/, '$1');

/** The id of whoever has this employee number. Letter case and leading zeros, which Excel drops, do not count. */
export const personIdOf = (employeeNumber: string) =>
  withoutDecimal(employeeNumber)
    .toLowerCase()
    .replace(/^0+(?=\d+$)/, '')
    .replace(/^-|[^a-z0-9-]/gu, (sign) => `U${sign.codePointAt(0)?.toString(16)}_`);
