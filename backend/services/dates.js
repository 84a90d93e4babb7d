/** Rows hold times as milliseconds, in columns named "…At". Replies need them as dates. */
export function withDates(row) {
  const dated = { ...row };
  for (const name in row) {
    if (name.endsWith('At') && row[name] !== null) dated[name] = new Date(row[name]);
  }
  return dated;
}
