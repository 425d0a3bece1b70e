import { account } from './account';
import { advertiser } from './advertiser';
import { chat } from './chat';
import { common } from './common';
import { details } from './details';
import { errors } from './errors';
import { favourites } from './favourites';
import { feed } from './feed';
import { inspection } from './inspection';
import { listing } from './listing';
import { listingForm } from './listingForm';
import { map } from './map';
import { moderation } from './moderation';
import { myListings } from './myListings';
import { search } from './search';

export const ar = {
  account,
  advertiser,
  chat,
  common,
  details,
  errors,
  favourites,
  feed,
  inspection,
  listing,
  listingForm,
  map,
  moderation,
  myListings,
  search,
};
