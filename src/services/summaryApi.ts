import type { SummaryFile, SummaryRequest } from '@sorrel/domain';

import type { ApiClient } from './apiClient';

export function fetchSummaryFile(api: ApiClient, request: SummaryRequest): Promise<SummaryFile> {
  return api.requestBody({ method: 'POST', url: '/summary', data: request });
}
