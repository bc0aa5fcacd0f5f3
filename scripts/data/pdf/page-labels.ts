interface PageLabel {
  /** `7-` in `7-12`, and empty for a plain page number. */
  prefix: string;
  number: number;
}

const LABEL_PATTERN = /^((?:[A-Z]|\d{1,2})-)?(\d{1,3})$/;
/** A full-page figure has no label, so agreement is sought this many pages away. */
const MAX_NEIGHBOR_DISTANCE = 3;

function parseCandidates(marginText: string): PageLabel[] {
  return marginText
    .replace(/\s*[-‐‑–−]\s*/g, '-')
    .split(/\s+/)
    .flatMap((word) => {
      const [, prefix = '', number] = LABEL_PATTERN.exec(word) ?? [];
      return number ? [{ prefix, number: Number(number) }] : [];
    });
}

function countAgreeingNeighbors(
  candidatesByPage: PageLabel[][],
  pageIndex: number,
  label: PageLabel,
): number {
  let count = 0;
  for (let distance = -MAX_NEIGHBOR_DISTANCE; distance <= MAX_NEIGHBOR_DISTANCE; distance += 1) {
    const agrees = candidatesByPage[pageIndex + distance]?.some(
      ({ prefix, number }) => prefix === label.prefix && number === label.number + distance,
    );
    if (distance !== 0 && agrees) count += 1;
  }
  return count;
}

/** The candidate that continues its neighbors' numbering, or the first page of a short chapter. */
function selectLabel(candidatesByPage: PageLabel[][], pageIndex: number): PageLabel | undefined {
  return (candidatesByPage[pageIndex] ?? [])
    .map((label) => ({ label, count: countAgreeingNeighbors(candidatesByPage, pageIndex, label) }))
    .filter(({ label, count }) => count > 0 || (label.prefix !== '' && label.number === 1))
    .sort((a, b) => b.count - a.count)[0]?.label;
}

/** Counts back from the next labelled page, which also labels a chapter's unnumbered first page. */
function inferLabel(labels: (PageLabel | undefined)[], pageIndex: number): PageLabel | undefined {
  const nextIndex = labels.findIndex((label, index) => index > pageIndex && label);
  const nextLabel = labels[nextIndex];
  const number = (nextLabel?.number ?? 0) - (nextIndex - pageIndex);
  return nextLabel && number >= 1 ? { prefix: nextLabel.prefix, number } : undefined;
}

/** The printed label of each page, from the text of its top and bottom margins. */
export function detectPageLabels(marginTexts: string[]): (string | null)[] {
  const candidatesByPage = marginTexts.map(parseCandidates);
  const labels = candidatesByPage.map((_, pageIndex) => selectLabel(candidatesByPage, pageIndex));
  return labels
    .map((label, pageIndex) => label ?? inferLabel(labels, pageIndex))
    .map((label) => (label ? `${label.prefix}${label.number}` : null));
}
