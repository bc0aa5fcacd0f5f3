export interface OfficialFigureReference {
  doc: string;
  kind: string;
  number: string;
}

/** A file-name-safe key, such as `faa-ct-8080-2h-figure-20`. */
export function getOfficialFigureKey({ doc, kind, number }: OfficialFigureReference): string {
  return `${doc} ${kind} ${number}`.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}
