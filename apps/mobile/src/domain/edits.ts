/**
 * Returns the `fields` that differ from `initialFields`. A form writes only these, since another member may have
 * changed the others while it was open. `linkedNames` are valid only together, so a change to one includes all.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: NoInfer<Fields>,
  linkedNames: readonly (keyof Fields)[] = [],
): Partial<Fields> {
  const isChanged = (name: keyof Fields): boolean =>
    JSON.stringify(fields[name]) !== JSON.stringify(initialFields[name]);
  const includedNames = linkedNames.some(isChanged) ? linkedNames : [];
  const changes: Partial<Fields> = {};
  for (const name of Object.keys(fields) as (keyof Fields)[])
    if (isChanged(name) || includedNames.includes(name)) changes[name] = fields[name];
  return changes;
}
