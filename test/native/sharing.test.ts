import {Buffer} from 'node:buffer';
import {shareAsync} from 'expo-sharing';
import {sharing} from '../../src/native/sharing';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {cache: 'file:///cache'},
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    write(bytes) {
      mockFiles.set(this.uri, bytes);
    }
  },
}));

test.each([
  ['without', '"Nguyễn, Thị"'],
  ['with', '\uFEFF"Nguyễn, Thị"'],
])(
  'shares UTF-8 with one byte order mark, given text %s one',
  async (_description, text) => {
    await sharing.shareCsvFile('timesheet.csv', text);

    const [uri] = shareAsync.mock.lastCall;
    expect(Buffer.from(mockFiles.get(uri)).toString()).toBe(
      '\uFEFF"Nguyễn, Thị"',
    );
  },
);
