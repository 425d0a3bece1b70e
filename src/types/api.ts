import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

export type User = Schemas['User'];
export type UserUpdate = Schemas['PatchedUserUpdateRequest'];
export type Session = Schemas['Session'];
export type Locale = User['locale'];
export type ThemePreference = User['theme'];

export type City = Schemas['City'];
export type District = Schemas['District'];

export type Media = Schemas['Media'];
export type MediaKind = Media['kind'];
export type Listing = Schemas['Listing'];
export type ListingSummary = Schemas['ListingSummary'];
export type ListingType = Listing['type'];
export type ListingPurpose = Listing['purpose'];
export type ListingQuery = NonNullable<paths['/listings']['get']['parameters']['query']>;

export type InspectionRequest = Schemas['InspectionRequest'];
export type InspectionStatus = Schemas['InspectionStatus'];
export type InspectionSlot = Schemas['InspectionSlot'];
export type InspectionChanges = Schemas['PatchedInspectionUpdateRequest'];

export type AbuseReason = Schemas['AbuseReason'];
export type AbuseReportRequest = Schemas['AbuseReportRequest'];
export type PublicProfile = Schemas['PublicProfile'];
export type UserBlock = Schemas['UserBlock'];

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];
export type ReadReceipt = Schemas['ReadReceipt'];
export type PushNotification = Schemas['Notification'];

export type ListingCount = Schemas['ListingCount'];
export type MapListings = Schemas['MapMarkers'];
export type MapCluster = Schemas['MapCluster'];
export type MapPin = Schemas['MapPin'];
export type NearbyPage = Schemas['PaginatedNearbyListingList'];
