import { parseCfrSections } from './cfr-sections';

const parseSection = (body: string) =>
  parseCfrSections(
    `<DIV5><DIV8 N="91.155" TYPE="SECTION"><HEAD>§ 91.155   Basic VFR weather minimums.</HEAD>${body}</DIV8></DIV5>`,
  )[0];
const parseMarkers = (...markers: string[]) =>
  parseSection(markers.map((marker) => `<P>(${marker})</P>`).join('')).text.split('\n');

it('reads the number and heading of a section', () => {
  expect(parseSection('')).toMatchObject({
    section: '91.155',
    heading: 'Basic VFR weather minimums',
  });
});

it('indents paragraphs by their markers', () => {
  expect(parseMarkers('a', '1', 'i', 'A', 'b')).toEqual([
    '(a)',
    '  (1)',
    '    (i)',
    '      (A)',
    '(b)',
  ]);
});

it('takes (i) after (h) for a letter unless (ii) follows', () => {
  expect(parseMarkers('h', '1', 'i', 'ii', 'i')).toEqual([
    '(h)',
    '  (1)',
    '    (i)',
    '    (ii)',
    '(i)',
  ]);
});

it('keeps inline text and tables, and drops the amendment history', () => {
  const body =
    '<P><I>Class G.</I> Day</P><TABLE><TR><TD>Class B</TD><TD /></TR></TABLE><CITA>[Docket 1]</CITA>';
  expect(parseSection(body).text).toBe('Class G. Day\n| Class B |  |');
});

it('names an appendix', () => {
  expect(parseCfrSections('<DIV9 N="Appendix D to Part 91" TYPE="APPENDIX"></DIV9>')).toMatchObject(
    [{ section: null, name: 'Appendix D' }],
  );
});
