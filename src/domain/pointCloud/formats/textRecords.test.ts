import { readScanFile } from '@/domain/pointCloud/testing/scanFiles';

it.each([
  ['spaces', '1.5 -2 3\n4 5 6.25\n'],
  ['aligned columns', '   1.5\t  -2   3 \n   4  \t   5   6.25'],
  ['commas and CRLF', '1.5, -2, 3\r\n4, 5, 6.25\r\n'],
  ['a space after each comma, and colours', '1.5, -2.0, 3.0, 9, 8, 7\n4.0, 5.0, 6.25, 9, 8, 7\n'],
  ['semicolons and decimal commas', '1,5;-2;3\n4;5;6,25\n'],
  ['spaces and decimal commas', '1,5 -2,0 3,0\n4,0 5,0 6,25\n'],
  ['quoted decimal commas', '"1,5","-2","3"\n"4","5","6,25"\n'],
  ['exponents', '15e-1 -2E0 +3\n0.4E+01 5 6.25\n'],
  ['a byte order mark', '\xef\xbb\xbf1.5 -2 3\n4 5 6.25\n'],
  ['a title, a point count and comments', 'Lime 14\n2\n1.5 -2 3\n\n# end\n4 5 6.25\n'],
  ['named columns in another order', '//Z,Intensity,X (m),Y (m)\n3,9,1.5,-2\n6.25,9,4,5\n'],
  ['survey names', 'Point,Northing,Easting,Elevation\nA,-2,1.5,3\nB,5,4,6.25\n'],
  ['row numbers', '1 1.5 -2 3\n2 4 5 6.25\n'],
  ["R's unnamed row numbers", '"x" "y" "z"\n"1" 1.5 -2 3\n"2" 4 5 6.25\n'],
  ['points without a return', '1.5 -2 3\nnan nan nan\n4 5 6.25\n'],
])('reads a text file with %s', (_, text) => {
  expect(readScanFile(text).points).toEqual([
    [1.5, -2, 3],
    [4, 5, 6.25],
  ]);
});

it('keeps the millimetres of map coordinates', () => {
  expect(readScanFile('626481.123 5834299.457 61.001').points).toEqual([
    [626_481.123, 5_834_299.457, 61.001],
  ]);
});

it.each([
  ['X (ft),Y (ft),Z (ft)', 'ft'],
  ['Easting [US survey feet],Northing [US survey feet],Elevation', 'ft'],
  ['x_mm,y_mm,z_mm', 'mm'],
  ['X (m),Y (m),Z (m)', 'm'],
  ['X,Y,Z,Range (ft)', undefined],
])('for the header %s, sets statedUnit to %s', (header, expected) => {
  expect(readScanFile(`${header}\n1.5,2,3\n`).statedUnit).toBe(expected);
});

it('converts heights in feet to the metres of x and y', () => {
  expect(readScanFile('X (m) Y (m) Z (ft)\n1.5 2 10\n').points).toEqual([[1.5, 2, 3.048]]);
});

it('reads the colour that follows an intensity column', () => {
  expect(readScanFile('1.5 2 3 -1200 10 20 30\n').colors).toEqual([10, 20, 30]);
});

it('does not read normals as colour', () => {
  expect(readScanFile('1.5 2 3 0 0.6 0.8\n').colors).toBeNull();
});

it('names the line that lacks a coordinate', () => {
  expect(() => readScanFile('1,2,3\n4,,6\n7,8,9\n')).toThrow(
    expect.objectContaining({ code: 'invalidRow', lineNumber: 2 }),
  );
});

it('does not take a damaged first point for the header', () => {
  expect(() => readScanFile('z,x,y\nn/a,2,3\n4,5,6\n')).toThrow(
    expect.objectContaining({ code: 'invalidRow', lineNumber: 2 }),
  );
});

it.each([
  ['truncated', 'a last line that is cut short', '1 2 3\n4 5 6\n7 8'],
  ['unknownFormat', 'prose', 'Dear Robin,\nthe scan is attached.\n'],
  ['unknownFormat', 'a binary file', 'PK\x03\x04\x00\x00\n1 2 3\n'],
  ['unknownFormat', 'an empty file', ''],
])('throws %s for %s', (code, _, text) => {
  expect(() => readScanFile(text)).toThrow(expect.objectContaining({ code }));
});
