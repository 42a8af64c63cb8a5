export function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter(otherValue => otherValue !== value) : [...values, value];
}
