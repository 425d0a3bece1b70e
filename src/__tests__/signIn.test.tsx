import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { enterCode, ISSUED_TOKEN, signInAs, submitPhone } from '@/testing/signInSteps';
import { advanceTime } from '@/testing/timers';

let requestCode;

beforeEach(() => {
  requestCode = mockRoute('POST /auth/request-code');
});

describe('identifier', () => {
  beforeEach(() => renderApp('/sign-in'));

  it('requests a code for the E.164 phone, in the interface language', async () => {
    await submitPhone('٠٥٠١٢٣٤٥٦٧');

    await screen.findByText(/\+966 50 123 4567/);
    expect(requestCode.mock.lastCall[0].body).toEqual({
      identifier: '+966501234567',
      locale: 'en',
    });
  });

  it('requests a code for the lower-case email', async () => {
    await pressByRole('radio', 'Email');
    fireEvent.changeText(screen.getByLabelText('Email address'), ' Name@Example.com ');
    await pressByRole('button', 'Send code');

    await screen.findByLabelText('Verification code');
    expect(requestCode.mock.lastCall[0].body.identifier).toBe('name@example.com');
  });

  it('explains an invalid phone without a request', async () => {
    await submitPhone('0501');

    expect(await screen.findByRole('alert')).toHaveTextContent(/valid mobile number/);
    expect(requestCode).not.toHaveBeenCalled();
  });

  it.each([
    [/can't send an SMS/, buildErrorResponse(422, 'sms_unavailable')],
    [/in 12 minutes/, buildErrorResponse(429, 'throttled', { headers: { 'retry-after': '700' } })],
    [
      /valid mobile number/,
      buildErrorResponse(422, 'validation_error', { fields: { identifier: ['not_mobile'] } }),
    ],
  ])('shows %s for a refused request', async (expectedMessage, response) => {
    requestCode.mockReturnValue(response);

    await submitPhone();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('offers email when SMS is unavailable', async () => {
    requestCode.mockReturnValue(buildErrorResponse(422, 'sms_unavailable'));
    await submitPhone();

    await pressByRole('button', 'Use email instead');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('continues after Retry of a failed request', async () => {
    requestCode.mockReturnValueOnce(NETWORK_FAILURE);
    await submitPhone();

    await pressByRole('button', 'Retry');

    expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
  });

  it('keeps the number on return from the code', async () => {
    await submitPhone('0501234567');

    await pressByRole('button', 'Use another number');

    expect(await screen.findByDisplayValue('0501234567')).toBeOnTheScreen();
  });
});

describe('code', () => {
  beforeEach(async () => {
    await renderApp('/sign-in');
    await submitPhone();
    await screen.findByLabelText('Verification code');
  });

  it('submits itself in Latin digits', async () => {
    const verifyCode = mockRoute('POST /auth/verify', buildErrorResponse(422, 'invalid_code'));

    await enterCode('٠٤٨٢١٧');

    await screen.findByRole('alert');
    expect(verifyCode.mock.lastCall[0].body.code).toBe('048217');
  });

  it.each([
    ['invalid_code', /isn't right/],
    ['code_expired', /has expired/],
    ['code_attempts_exceeded', /Too many wrong attempts/],
  ])('explains %s', async (errorCode, expectedMessage) => {
    mockRoute('POST /auth/verify', buildErrorResponse(422, errorCode));

    await enterCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('offers no resend during the countdown', async () => {
    await advanceTime(58_000);

    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('restarts the countdown after a resend', async () => {
    await advanceTime(60_000);

    await pressByRole('button', 'Send a new code');

    expect(await screen.findByText(/new code in 1:00/)).toBeOnTheScreen();
    expect(requestCode).toHaveBeenCalledTimes(2);
  });

  it('skips the countdown once the code is unusable', async () => {
    mockRoute('POST /auth/verify', buildErrorResponse(422, 'code_attempts_exceeded'));

    await enterCode();

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });
});

describe('completion', () => {
  let tokenStorage;

  beforeEach(async () => {
    mockRoute('GET /favourites', buildPage([]));
    ({ tokenStorage } = (await renderApp('/favourites')).adapters);
    await pressByRole('button', 'Sign in');
  });

  it('returns to the linked screen with the token stored', async () => {
    await signInAs(buildUser());

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
    expect(await tokenStorage.loadToken()).toBe(ISSUED_TOKEN);
  });

  it('starts no session until a new user has a name', async () => {
    await signInAs(buildUser({ displayName: '' }));

    await pressByRole('button', 'Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name.');
    expect(await tokenStorage.loadToken()).toBeNull();
  });

  it("saves a new user's name with the issued token", async () => {
    const updateUser = mockRoute('PATCH /me', ({ body }) => buildUser(body));
    await signInAs(buildUser({ displayName: '' }));

    fireEvent.changeText(await screen.findByLabelText('Name'), ' نورة ');
    await pressByRole('button', 'Continue');

    await screen.findByText('No favourites yet');
    expect(updateUser.mock.lastCall[0]).toMatchObject({
      body: { displayName: 'نورة', locale: 'en' },
      headers: { Authorization: `Bearer ${ISSUED_TOKEN}` },
    });
  });
});
