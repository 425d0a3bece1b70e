import { fireEvent, screen } from '@testing-library/react-native';

import { mockRoute } from './fakeApi';
import { pressByRole } from './pressByRole';

export const ISSUED_TOKEN = 'issued-token';

export async function submitPhone(phone = '0501234567') {
  fireEvent.changeText(await screen.findByPlaceholderText('05X XXX XXXX'), phone);
  await pressByRole('button', 'Send code');
}

export async function enterCode(code = '048217') {
  fireEvent.changeText(await screen.findByLabelText('Verification code'), code);
}

/** Completes the open sign-in screen as `user`. */
export async function signInAs(user) {
  mockRoute('POST /auth/request-code');
  mockRoute('POST /auth/verify', { token: ISSUED_TOKEN, user });
  await submitPhone();
  await enterCode();
}
