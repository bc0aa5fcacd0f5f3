/** "LibraryReader" becomes "library-reader". */
export function toKebabCase(pascalCaseName: string): string {
  return pascalCaseName.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase();
}
