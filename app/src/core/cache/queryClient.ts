import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The network flag can be wrong, so it never holds a request back.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      // A finished mutation holds what was typed, passwords included.
      mutations: {networkMode, gcTime: 1000},
      queries: {
        networkMode,
        staleTime: 30_000,
        // A month offline must lose nothing. `persistCache` bounds the cache by count.
        gcTime: Infinity,
        // `followServer` decides when to ask again.
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}
