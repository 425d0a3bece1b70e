export { callApi } from './api';
export { API_URL } from './environment';
export { test } from './fixtures';
export { createListing, fetchListing, PHOTO_PATH, uploadMedia, VIDEO_PATH } from './listings';
export { createCoordinator, createUser, readOneTimeCode, type TestUser } from './users';
export { expect } from '@playwright/test';
