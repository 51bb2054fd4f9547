/** A PATCH that carries only these values cannot undo another manager's concurrent edit. */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== initialValues[name]) {
      changedValues[name] = values[name];
    }
  }
  return changedValues;
}
