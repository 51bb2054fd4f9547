import {keepAwake} from '../../src/native/keepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async tag => mockActiveTags.add(tag),
  deactivateKeepAwake: async tag => mockActiveTags.delete(tag),
}));

test('deactivates only its own tag', () => {
  const deactivateShift = keepAwake.activate('shift');
  keepAwake.activate('front-desk');

  deactivateShift();

  expect([...mockActiveTags]).toEqual(['front-desk']);
});
