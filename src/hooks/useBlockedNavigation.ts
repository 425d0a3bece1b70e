import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

interface BlockedNavigation {
  isBlocked: boolean;
  resumeNavigation: () => void;
  cancelNavigation: () => void;
}

/** While `shouldBlock`, holds back any button, gesture or link that would close the screen. */
export function useBlockedNavigation(shouldBlock: boolean): BlockedNavigation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(shouldBlock, ({ data }) => setBlockedAction(data.action));

  return {
    isBlocked: blockedAction !== null,
    resumeNavigation: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelNavigation: () => setBlockedAction(null),
  };
}
