import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import { blockUser, fetchBlocks, unblockUser } from '@/services/moderation';
import { showToast } from '@/store/useToastStore';
import type { UserBlock } from '@/types/api';

type BlockMutation = UseMutationResult<void, Error, string>;

export function useBlocks(): PagedQueryResult<UserBlock> {
  return useInfiniteQuery({ queryKey: ['blocks'], ...createCursorOptions(fetchBlocks) });
}

export function useBlockUser(): BlockMutation {
  return useMutation({
    mutationFn: blockUser,
    // Not awaited: the refetch hides the listing, and its screen must close before that.
    onSuccess: () => void applyBlockChange(i18n.t('moderation.block.done')),
  });
}

export function useUnblockUser(): BlockMutation {
  return useMutation({
    mutationFn: unblockUser,
    onSuccess: () => applyBlockChange(i18n.t('moderation.unblock.done')),
  });
}

/** A block affects listings, map pins, conversations and profiles, so every query is stale. */
function applyBlockChange(message: string): Promise<void> {
  showToast({ message, tone: 'success' });
  return queryClient.invalidateQueries();
}
