import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}
