import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {useScrollToFocusedInput} from '../../src/components/ui/useScrollToFocusedInput';

/** Opens the keyboard for a 50 pt input in a 300 pt viewport, and returns the scroll view's `scrollTo`. */
function showKeyboard({inputTop, offsetY}) {
  const scrollView = {scrollTo: jest.fn(), getNativeScrollRef: () => ({})};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 200, 50),
  });
  const {result} = renderHook(() =>
    useScrollToFocusedInput({current: scrollView}),
  );
  result.current.onLayout({nativeEvent: {layout: {height: 300}}});
  result.current.onScroll({nativeEvent: {contentOffset: {y: offsetY}}});

  DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {}});
  return scrollView.scrollTo;
}

test('an input below the viewport is scrolled into it, with room for its hint', () => {
  expect(showKeyboard({inputTop: 700, offsetY: 200})).toHaveBeenCalledWith({
    y: 482,
  });
});

test('a visible input is not scrolled', () => {
  expect(showKeyboard({inputTop: 300, offsetY: 200})).not.toHaveBeenCalled();
});
