import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { UserText } from '@/components/ui/UserText';

const COLLAPSED_LINE_COUNT = 6;
/** Text within both limits is shown whole. Text beyond either always exceeds the collapsed lines. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const MAX_UNCOLLAPSED_LINE_COUNT = 10;

export function ListingDescription({ description }: { description: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > MAX_UNCOLLAPSED_LENGTH ||
    description.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;

  return (
    <>
      <UserText
        variant="row"
        weight="regular"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </UserText>
      {isCollapsible && (
        <Button
          variant="secondary"
          size="small"
          label={t(isExpanded ? 'details.showLess' : 'details.showMore')}
          className="self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
