import type { Block, Message, MessagePage, Post } from '@sorrel/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useUserSession } from '../../context/appContexts';
import type { ApiClient } from '../../services/apiClient';
import { fetchBlocks, fetchComments, fetchPost, fetchPosts } from '../../services/communityApi';

// Other members change this data, so every screen fetches it again when it opens.
const STALE_TIME_MS = 0;

function useMessagePages<Item extends Message>(
  queryKey: unknown[],
  fetchPage: (api: ApiClient, cursor: string | null) => Promise<MessagePage<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const { api } = useUserSession();
  return useInfiniteQuery({
    queryKey: ['community', ...queryKey],
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    staleTime: STALE_TIME_MS,
  });
}

/** The posts of `groupId`, or the user's own posts when it is undefined. */
export function usePosts(groupId: string | undefined): UseInfiniteQueryResult<Post[]> {
  return useMessagePages(['posts', groupId], (api, cursor) => fetchPosts(api, groupId, cursor));
}

export function useComments(postId: string): UseInfiniteQueryResult<Message[]> {
  return useMessagePages(['comments', postId], (api, cursor) => fetchComments(api, postId, cursor));
}

export function usePost(postId: string): UseQueryResult<Post> {
  const { api } = useUserSession();
  return useQuery({
    queryKey: ['community', 'post', postId],
    queryFn: () => fetchPost(api, postId),
    staleTime: STALE_TIME_MS,
  });
}

export function useBlocks(): UseQueryResult<{ items: Block[] }> {
  const { api } = useUserSession();
  return useQuery({
    queryKey: ['community', 'blocks'],
    queryFn: () => fetchBlocks(api),
    staleTime: STALE_TIME_MS,
  });
}

/** A community write. It is never queued, and it reloads the community screens that are open. */
export function useCommunityMutation<Input = void>(
  sendWrite: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (input: Input) => sendWrite(api, input),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['community'] }),
  });
}
