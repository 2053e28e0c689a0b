import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useKeyboardScroll } from './useKeyboardScroll';

/** Returns the calls of `scrollTo` in a viewport of 300 points. */
function openKeyboard({ y, height }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  TextInput.State = {
    currentlyFocusedInput: () => ({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 100, height),
    }),
  };
  const scrollRef = { current: { scrollTo: jest.fn() } };
  const { result } = renderHook(() => useKeyboardScroll(scrollRef));
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  addListener.mock.lastCall[1]();
  return scrollRef.current.scrollTo.mock.calls;
}

it('scrolls a covered input into view', () => {
  expect(openKeyboard({ y: 400, height: 100 })).toEqual([[{ y: 216 }]]);
});

it('does not scroll for a visible input', () => {
  expect(openKeyboard({ y: 100, height: 100 })).toEqual([]);
});

it('does not scroll for an input that is taller than the viewport', () => {
  expect(openKeyboard({ y: 0, height: 500 })).toEqual([]);
});
