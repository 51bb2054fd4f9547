import {getShortName} from '../src/utils/names';

test.each([
  ['Mai Nguyễn', 'Mai'],
  ['Nguyễn Thị Mai', 'Nguyễn Thị Mai'],
  ['Đặng Hoa', 'Đặng Hoa'],
  ['Chị Lan', 'Chị Lan'],
])('the short name of "%s" is "%s"', (name, expectedName) => {
  expect(getShortName(name, [name])).toBe(expectedName);
});
