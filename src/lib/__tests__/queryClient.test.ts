import { MutationObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { useToastStore } from '@/store/useToastStore';

import { queryClient } from '../queryClient';

async function runFailingMutation(options = {}) {
  const mutationFn = jest.fn().mockRejectedValueOnce(new Error('failed'));
  await new MutationObserver(queryClient, { mutationFn, gcTime: 0, ...options })
    .mutate('input')
    .catch(() => null);
  return mutationFn;
}

it('repeats a failed mutation from the Retry action of its toast', async () => {
  const mutationFn = await runFailingMutation();

  useToastStore.getState().toast.action.onPress();

  await waitFor(() =>
    expect(mutationFn.mock.calls.map(([input]) => input)).toEqual(['input', 'input']),
  );
});

it('shows no toast for an error that the screen handles', async () => {
  await runFailingMutation({ meta: { isErrorHandled: () => true } });

  expect(useToastStore.getState().toast).toBeNull();
});
