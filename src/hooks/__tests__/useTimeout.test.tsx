import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';

import { useTimeout } from '../useTimeout';

const MemoizedTimer = memo(function Timer({ onTimeout }) {
  useTimeout(true, 1_000, onTimeout);
  return null;
});

it('calls the latest onTimeout of a memo component', () => {
  jest.useFakeTimers();
  const onTimeout = jest.fn();
  render(<MemoizedTimer onTimeout={jest.fn()} />);

  screen.rerender(<MemoizedTimer onTimeout={onTimeout} />);
  jest.advanceTimersByTime(1_000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
