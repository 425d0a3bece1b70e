import { useIsOnline } from '@/hooks/useIsOnline';
import { requireOnline } from '@/lib/guards';

import { Button, type ButtonProps } from './Button';

/** A button for a write. While offline it is dimmed, and a press answers "You're offline". */
export function OnlineButton({ onPress, ...props }: ButtonProps & { onPress: () => void }) {
  const isOnline = useIsOnline();
  return <Button isDimmed={!isOnline} onPress={() => requireOnline(onPress)} {...props} />;
}
