/** Returns `baseName`, or `baseName` with the lowest number from 2 up that `existingNames` lacks. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  let name = baseName;
  for (let suffix = 2; existingNames.includes(name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}
