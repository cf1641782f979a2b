/** Converts between API rows and stored rows for a table whose `columns` hold JSON text. */
export function jsonColumns(...columns) {
  const convertWith = (convert) => (row) => {
    const converted = { ...row };
    for (const name of columns) if (row[name] != null) converted[name] = convert(row[name]);
    return converted;
  };
  return { toStored: convertWith(JSON.stringify), fromStored: convertWith(JSON.parse) };
}
