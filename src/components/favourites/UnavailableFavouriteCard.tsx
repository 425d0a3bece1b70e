import { FavouriteButton } from '@/components/listing/FavouriteButton';
import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { Card } from '@/components/ui/Card';
import type { Listing } from '@/types/api';

export function UnavailableFavouriteCard({ listing }: { listing: Listing }) {
  return (
    <Card className="flex-row items-center">
      <ListingSummaryRow listing={listing} className="flex-1" />
      <FavouriteButton listing={listing} variant="plain" />
    </Card>
  );
}
