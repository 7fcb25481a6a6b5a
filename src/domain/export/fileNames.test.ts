import { formatArchiveName, formatResultName } from './fileNames';

it.each([
  ['T-014', 'T-014-assessment-2'],
  ['../../etc/passwd', 'etc-passwd-assessment-2'],
  ['A\\B:C*D?"E<F>G|H#I%J', 'A-B-C-D-E-F-G-H-I-J-assessment-2'],
  ['Chêne 7', 'Chêne-7-assessment-2'],
  ['桜3', '桜3-assessment-2'],
  ['???', 'unnamed-assessment-2'],
])('names a final result of the tag %s', (tag, expectedName) => {
  expect(formatResultName(tag, { sequence: 2, state: 'final' })).toBe(expectedName);
});

it('marks a result that is not final as a draft', () => {
  expect(formatResultName('T-1', { sequence: 2, state: 'computed' })).toBe(
    'T-1-assessment-2-draft',
  );
});

it('truncates a long site name at a whole character', () => {
  expect(formatArchiveName({ kind: 'site', siteName: `a${'🌳'.repeat(100)}` }, '2027-01-09')).toBe(
    `Windfirm-a${'🌳'.repeat(47)}-2027-01-09.zip`,
  );
});
